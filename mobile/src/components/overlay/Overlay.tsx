import { clsx } from 'clsx';
import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dropLayer, putLayer } from './layers';

interface Props {
  label: string;
  role: 'dialog' | 'alertdialog';
  align: 'bottom' | 'center';
  onDismiss: () => void;
  children: ReactNode;
}

const focus = (view: View | null): void => view?.focus();

/**
 * Draws its children over the whole app, on a scrim. It is no native Modal:
 * iOS drops one presented while another closes, and one would cover both the
 * snackbar and the app lock.
 */
export function Overlay({
  label,
  role,
  align,
  onDismiss,
  children,
}: Props): null {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const dismiss = useEffectEvent(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => dropLayer(id);
  }, [id]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  useLayoutEffect(() => {
    const escapeKey = {
      onKeyUp: ({ nativeEvent }: { nativeEvent: { key: string } }): void => {
        if (nativeEvent.key === 'Escape') onDismiss();
      },
    };
    putLayer({
      id,
      content: (
        <View
          role={role}
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          className="flex-1 bg-scrim"
          {...escapeKey}
        >
          <KeyboardAvoidingView
            behavior="padding"
            style={StyleSheet.absoluteFill}
          >
            <View
              className={clsx(
                'flex-1 items-center',
                align === 'bottom' ? 'justify-end' : 'justify-center',
              )}
              style={{ paddingTop: top }}
            >
              <Pressable
                ref={focus}
                accessible={false}
                tabIndex={-1}
                onPress={onDismiss}
                className="absolute inset-0 outline-none"
                testID="scrim"
              />
              {children}
            </View>
          </KeyboardAvoidingView>
        </View>
      ),
    });
  });

  return null;
}
