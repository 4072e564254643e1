import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useThemedStyles, type Theme, type Tone } from '../../theme';
import { getToneIcon } from '../feedback/toneIcons';
import { AppText } from '../primitives/AppText';
import { Button, type LabeledAction } from '../primitives/Button';
import { LimitedFontScale } from '../primitives/fontScale';
import { Icon } from '../primitives/Icon';

export interface ToastContent {
  message: string;
  tone?: Tone;
  action?: LabeledAction;
}

export function ToastCard({
  message,
  tone = 'positive',
  action,
  onHide,
}: ToastContent & { onHide(): void }): ReactNode {
  const styles = useThemedStyles(createStyles);

  const runAction = (): void => {
    onHide();
    action?.onPress();
  };

  // The surface is dark in both color schemes, so that it stands out from the cards below it.
  return (
    <ThemeProvider colorScheme="dark">
      <LimitedFontScale>
        <View style={styles.card}>
          <Icon name={getToneIcon(tone)} tone={tone} />
          <AppText role="alert" variant="secondaryStrong" style={styles.message}>
            {message}
          </AppText>
          {action && <Button variant="text" isCompact label={action.label} onPress={runAction} />}
        </View>
      </LimitedFontScale>
    </ThemeProvider>
  );
}

const createStyles = ({ colors, radius, shadows, sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.control,
      marginHorizontal: spacing.gutter,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.button,
      backgroundColor: colors.toast,
      boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: spacing.md },
  });
