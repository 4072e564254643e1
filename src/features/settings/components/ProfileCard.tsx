import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Avatar, Badge, Card, DetailParagraph, Divider } from '../../../shared/ui';
import { selectCurrentUser, selectOrganization, useAppSelector } from '../../../store';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useThemedStyles(createStyles);
  const user = useAppSelector(selectCurrentUser);
  const organization = useAppSelector(selectOrganization);

  return (
    <Card>
      <View accessible style={styles.identity}>
        <Avatar name={user.name} size="large" tone="brand" />
        <View style={styles.names}>
          <AppText variant="heading">{user.name}</AppText>
          <AppText variant="secondary" tone="muted">
            {user.email}
          </AppText>
        </View>
      </View>
      <Divider />
      <DetailParagraph label={t('organization')} value={organization.name} />
      <View accessible style={styles.access}>
        <AppText variant="secondaryStrong" tone="muted">
          {t('access')}
        </AppText>
        <View style={styles.badges}>
          {user.roles.map((role) => (
            <Badge key={role} tone="brand" label={t(`roles.${role}`)} />
          ))}
          {user.canVote ? (
            <Badge tone="violet" icon="check" label={t('canVote')} />
          ) : (
            <Badge label={t('cannotVote')} />
          )}
        </View>
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    names: { flex: 1 },
    access: { gap: spacing.sm },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
