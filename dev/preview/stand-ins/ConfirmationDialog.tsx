import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { ConfirmationRequest } from '../../../src/shared/device';
import { useThemedStyles, type Theme } from '../../../src/shared/theme';
import { AppText, Button, ButtonRow, Card } from '../../../src/shared/ui';

const MAX_DIALOG_WIDTH = 360;

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  onClose(isConfirmed: boolean): void;
}

export function ConfirmationDialog({ request, onClose }: ConfirmationDialogProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Modal transparent aria-label={request.title} onRequestClose={() => onClose(false)}>
      <View style={styles.scrim}>
        <Card role="alertdialog" aria-label={request.title} style={styles.dialog}>
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {request.title}
            </AppText>
            <AppText tone="muted">{request.message}</AppText>
          </View>
          <ButtonRow>
            <Button variant="outline" label={request.cancelLabel} onPress={() => onClose(false)} />
            <Button
              variant={request.isDestructive ? 'destructive' : 'primary'}
              label={request.confirmLabel}
              onPress={() => onClose(true)}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const createStyles = ({ colors, shadows, spacing }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: MAX_DIALOG_WIDTH,
      gap: spacing.xl,
      padding: spacing.xl,
      boxShadow: shadows.floating,
    },
    texts: { gap: spacing.sm },
  });
