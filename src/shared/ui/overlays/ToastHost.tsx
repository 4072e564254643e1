import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { describeError } from '../../api';
import { useTheme } from '../../theme';
import { ToastCard, type ToastContent } from './ToastCard';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 7000;
// The height of a tab bar with the floating button above it, which also clears a footer.
const BOTTOM_OFFSET = 152;
// The height of a footer that rests on the keyboard.
const KEYBOARD_OFFSET = 112;

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where screen readers would still find it.
  message: ({ isVisible, props, hide }) => isVisible && <ToastCard {...props} onHide={hide} />,
};

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ props: content, visibilityTime: content.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), tone: 'negative' });
}

/** Mount one after the navigator, and one in each native modal. The last one mounted shows the toasts. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }): ReactNode {
  const { motion, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const visibleToast = useRef<ToastShowParams>(undefined);

  // The library restarts its animation whenever the identity of `animationConfig` changes.
  const duration = isMotionReduced ? 0 : motion.durationMs;
  const animationConfig = useMemo(() => ({ type: 'timing', duration }) as const, [duration]);

  // A toast that is visible when its modal closes moves to the host underneath.
  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      keyboardOffset={KEYBOARD_OFFSET}
      animationConfig={animationConfig}
      onShow={(toast) => {
        visibleToast.current = toast;
      }}
      onHide={() => {
        visibleToast.current = undefined;
      }}
    />
  );
}
