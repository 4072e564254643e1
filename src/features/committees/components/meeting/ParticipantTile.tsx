import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Avatar, IconCircle, Touchable } from '../../../../shared/ui';

// Six tiles fit across a 390-point screen. A longer name widens its tile instead of breaking.
const MIN_TILE_WIDTH = 56;

interface ParticipantTileProps {
  fullName: string;
  shortName: string;
  isPresent: boolean;
  isNonVoter: boolean;
  isEditable: boolean;
  onChange(isPresent: boolean): void;
}

export function ParticipantTile({
  fullName,
  shortName,
  isPresent,
  isNonVoter,
  isEditable,
  onChange,
}: ParticipantTileProps): ReactNode {
  const { t } = useTranslation('meeting');
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={fullName}
      aria-checked={isPresent}
      disabled={!isEditable}
      onPress={() => onChange(!isPresent)}
      style={styles.tile}
    >
      {isPresent ? <IconCircle icon="check" tone="positive" /> : <Avatar name={fullName} tone="neutral" />}
      <AppText
        variant="badge"
        tone={isPresent ? 'default' : 'muted'}
        isCentered
        numberOfLines={3}
        style={styles.name}
      >
        {shortName}
      </AppText>
      {isNonVoter && (
        <AppText variant="caption" tone="muted" isCentered>
          {t('attendance.nonVoter')}
        </AppText>
      )}
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      minWidth: MIN_TILE_WIDTH,
      maxWidth: '50%',
      paddingHorizontal: spacing.xs / 2,
    },
    name: { paddingTop: spacing.xs },
  });
