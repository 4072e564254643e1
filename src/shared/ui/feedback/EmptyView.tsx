import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Button, type LabeledAction } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Icon, type IconName } from '../primitives/Icon';

const RING_DIAMETER = 96;

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabeledAction & { icon?: IconName };
}

export function EmptyView({ icon, title, message, tone = 'brand', action }: EmptyViewProps): ReactNode {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={[styles.ring, { borderColor: tones[tone].tint }]}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText tone="muted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} isPill />}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xxl,
    },
    ring: {
      width: RING_DIAMETER,
      height: RING_DIAMETER,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RING_DIAMETER / 2,
      borderWidth: spacing.lg,
    },
    texts: { alignSelf: 'stretch', gap: spacing.sm },
  });
