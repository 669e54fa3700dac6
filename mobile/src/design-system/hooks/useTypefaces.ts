import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import strong from '../../../assets/fonts/NotoSansKR-Bold.ttf';
import sans from '../../../assets/fonts/NotoSansKR-Regular.ttf';
import serif from '../../../assets/fonts/NotoSerifKR-Medium.ttf';
import { typefaces } from '../tokens/typography';

/** True once text can be drawn: in our fonts or, failing those, the system's. */
export function useTypefaces(): boolean {
  const [loaded, error] = useFonts({
    [typefaces.serif]: serif,
    [typefaces.sans]: sans,
    [typefaces.strong]: strong,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
