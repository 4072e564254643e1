import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider, useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, IconButton } from '../../../shared/ui';

interface FullScreenModalProps {
  title: string;
  trailing?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The frame of the camera and the viewer, dark in both appearances. It is open while it is mounted. */
export function FullScreenModal({ title, trailing, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeProvider colorScheme="dark">
        <StatusBar style="light" />
        {/* An Android modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
            <AppText role="heading" aria-live="polite" variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            {trailing}
          </View>
          {children}
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.mediaBackground },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
  });
