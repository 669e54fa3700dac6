import { useIsFocused } from '@react-navigation/native';
import {
  lazy,
  Suspense,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

const Pause = lazy(() => new Promise<never>(() => undefined));

/**
 * Suspends its children, state kept, while another screen covers this one and
 * leaves it no size, as the stack does in a browser. FlashList would measure
 * each row as flat there, and go on to draw them all.
 */
export function PausedWhileHidden({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isFocused = useIsFocused();
  const frame = useRef<View>(null);
  const [isFlat, setFlat] = useState(true);

  useLayoutEffect(() => {
    setFlat(!isFocused && frame.current?.clientHeight === 0);
  }, [isFocused]);

  return (
    <View ref={frame} collapsable={false} className="flex-1">
      <Suspense>
        {!isFocused && isFlat && <Pause />}
        {children}
      </Suspense>
    </View>
  );
}
