import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from '@/contexts/ThemeContext';
import { useStableCallback } from '@/hooks/useStableCallback';

/** Sets the screen's number of open layers. While there is one, screen readers skip the screen. */
export const ModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

interface Props extends PropsWithChildren {
  /** Called for a press on the backdrop, Android's back control and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/**
 * A backdrop above the current screen, on which `children` position themselves. Paper's Modal does
 * not fit, because on iOS its content cannot fill the window.
 */
export function ModalLayer({ onDismiss, children }: Props): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();
  const setModalCount = use(ModalCountContext);
  const dismiss = useStableCallback(onDismiss);

  useEffect(() => {
    if (!isFocused) return;
    Keyboard.dismiss();
    setModalCount((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => {
      subscription.remove();
      setModalCount((count) => count - 1);
    };
  }, [isFocused, setModalCount, dismiss]);

  return (
    <Portal>
      <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          testID="backdrop"
          onPress={dismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <View onAccessibilityEscape={dismiss} style={styles.content}>
          {children}
        </View>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
