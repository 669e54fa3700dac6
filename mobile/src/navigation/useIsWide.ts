import { useWindowDimensions } from 'react-native';
import { TABLET_WIDTH } from '@/design-system/tokens/metrics';

/** Whether the list has room to stay beside the other screens. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
