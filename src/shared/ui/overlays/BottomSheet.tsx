import { useEffect, useRef, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { useDiscardConfirmation } from '../forms/useDiscardConfirmation';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastHost } from './ToastHost';

export interface BottomSheetProps extends SheetPanelProps {
  /** While true, `onClose` is called only after the user agrees to discard the changes. */
  isDirty?: boolean;
  /** Called once the sheet has left the screen. Until then iOS cannot present a picker, alert or modal. */
  onDismiss?(): void;
}

export function BottomSheet({ isDirty, onClose, onDismiss, ...panelProps }: BottomSheetProps): ReactNode {
  const { isVisible, title } = panelProps;
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();
  useAndroidDismissEvent(isVisible, onDismiss);

  const requestClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
      onDismiss={onDismiss}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          {/* The panel precedes the backdrop so that it receives the initial focus. */}
          <SheetPanel {...panelProps} onClose={requestClose} />
          <Pressable
            testID="sheet-backdrop"
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
        {isVisible && <ToastHost position="top" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** `Modal` never calls `onDismiss` on Android, where it is removed as soon as `isVisible` turns false. */
function useAndroidDismissEvent(isVisible: boolean, onDismiss?: () => void): void {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) {
      onDismiss?.();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onDismiss]);
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.scrim },
    container: { flex: 1, justifyContent: 'flex-end' },
  });
