import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import {
  AppText,
  BrandMark,
  Button,
  EntranceAnimation,
  Notice,
  Screen,
  ScrollBody,
} from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { SignInNotice } from '../components/SignInNotice';
import { useSignIn } from '../hooks/useSignIn';
import { selectUnsentWorkOwner } from '../model/selectors';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'app']);
  const styles = useThemedStyles(createStyles);
  const unsentWorkOwner = useAppSelector(selectUnsentWorkOwner);
  const { isSigningIn, failure, startSignIn } = useSignIn();

  return (
    <Screen hasBottomWaves>
      <ScrollBody contentContainerStyle={styles.content}>
        <EntranceAnimation style={styles.brand}>
          <BrandMark />
          <AppText role="heading" variant="display">
            {t('app:name')}
          </AppText>
          <AppText variant="bodyLarge" tone="muted" style={styles.tagline}>
            {t('tagline')}
          </AppText>
        </EntranceAnimation>
        <View style={styles.actions}>
          {!isSigningIn && <SignInNotice failure={failure} />}
          {unsentWorkOwner && (
            <Notice icon="smartphone" message={t('unsentWorkKept', { email: unsentWorkOwner.email })} />
          )}
          <Button label={t('signIn')} icon="log-in" isPill isLoading={isSigningIn} onPress={startSignIn} />
          <AppText variant="secondary" tone="muted" isCentered>
            {t('accessHint')}
          </AppText>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    brand: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
    tagline: { maxWidth: 260 },
    actions: { gap: spacing.md },
  });
