import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { sizes } from '@/design-system/tokens/metrics';

/** A sheet's scrolling content. The keyboard shrinks it, so it scrolls to the field in use. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_, top) => scroller.current?.scrollTo({ y: top - sizes.touch }),
      );
    });
    return () => shown.remove();
  }, []);

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} className="gap-4 px-5 pb-5 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
