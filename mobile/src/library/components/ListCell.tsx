import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref: Ref<View>;
}

/**
 * FlashList throws if a cell reports its size for a row that the list no longer
 * has, and a report can arrive just after a search has shortened the list.
 */
export function ListCell({ ref, style, onLayout, children }: Props): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}
