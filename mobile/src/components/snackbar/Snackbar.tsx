import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { InkText } from '../InkText';
import type { ShownSnack } from './showSnackbar';

export function Snackbar({ snack }: { snack: ShownSnack }): ReactNode {
  const { message, action, hide, durationMs = action ? 5000 : 3000 } = snack;
  useEffect(() => {
    const timer = setTimeout(hide, durationMs);
    return () => clearTimeout(timer);
  }, [hide, durationMs]);

  return (
    <View
      role="status"
      testID="snackbar"
      className={clsx(
        'min-h-12 w-full max-w-dialog flex-row items-center rounded-lg bg-ink',
        action ? 'pointer-events-auto' : 'pointer-events-none',
      )}
    >
      <InkText variant="control" tone="page" className="flex-1 px-4 py-3">
        {message}
      </InkText>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => {
            hide();
            void action.onPress();
          }}
          className="min-h-touch min-w-touch justify-center px-4 active:opacity-60"
        >
          <InkText variant="controlStrong" tone="page" className="underline">
            {action.label}
          </InkText>
        </Pressable>
      )}
    </View>
  );
}
