import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../device';
import { useTheme, useThemedStyles, type Theme, type Tone } from '../../theme';
import { AppText } from '../primitives/AppText';
import type { LabeledAction } from '../primitives/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { getToneIcon } from './toneIcons';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, with `label` as its second line. */
  action?: LabeledAction;
}

export function Notice({ message, tone = 'info', icon = getToneIcon(tone), action }: NoticeProps): ReactNode {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const noticeStyle = [styles.notice, { backgroundColor: tones[tone].tint }];

  const content = (
    <>
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.texts}>
        <AppText
          role={tone === 'negative' ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          tone={tone}
        >
          {message}
        </AppText>
        {action && (
          <AppText variant="secondaryStrong" tone={tone} numberOfLines={2}>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );

  if (!action) {
    return <View style={noticeStyle}>{content}</View>;
  }
  return (
    <Touchable onPress={() => action.onPress()} style={noticeStyle}>
      {content}
      <Icon name="chevron-right" size={18} tone={tone} />
    </Touchable>
  );
}

/** Explains a denied permission, and opens the system settings where it can be granted. */
export function PermissionNotice({ message, icon }: Pick<NoticeProps, 'message' | 'icon'>): ReactNode {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  return (
    <Notice
      tone="warning"
      icon={icon}
      message={message}
      action={{ label: t('openSettings'), onPress: () => system.openSettings() }}
    />
  );
}

const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      padding: spacing.md,
      borderRadius: radius.field,
    },
    texts: { flex: 1 },
  });
