import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { resolveLanguage } from '../../src/shared/i18n';
import { useThemedStyles, type Theme } from '../../src/shared/theme';
import { AppText, Backdrop, BrandMark, Button, Card, TextCircle } from '../../src/shared/ui';
import { PREVIEW_MESSAGES } from './messages';

const MAX_CONTENT_WIDTH = 440;

interface CertificatePageProps {
  serverUrl: string;
  onContinueOffline(): void;
}

export function CertificatePage({ serverUrl, onContinueOffline }: CertificatePageProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const messages = PREVIEW_MESSAGES[resolveLanguage(navigator.language)].certificate;

  return (
    <View role="main" style={styles.page}>
      <Backdrop hasBottomWaves />
      <ScrollView contentContainerStyle={styles.content}>
        <BrandMark size={56} />
        <View style={styles.textGroup}>
          <AppText role="heading" variant="title">
            {messages.title}
          </AppText>
          <AppText tone="muted">{messages.explanation}</AppText>
        </View>
        <Card role="list">
          {messages.steps.map((step, index) => (
            <View key={step} role="listitem" style={styles.step}>
              <TextCircle text={String(index + 1)} tone="brand" size="small" />
              <AppText style={styles.stepText}>{step}</AppText>
            </View>
          ))}
        </Card>
        <Button
          label={messages.openServerPage}
          icon="lock"
          onPress={() => window.location.assign(`${serverUrl}/dev/trust`)}
        />
        <View style={styles.textGroup}>
          <AppText variant="secondaryStrong" tone="muted" isCentered>
            {serverUrl}
          </AppText>
          <AppText variant="secondary" tone="muted" isCentered>
            {messages.hint}
          </AppText>
        </View>
        <Button variant="text" label={messages.continueOffline} onPress={onContinueOffline} />
      </ScrollView>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    page: { flex: 1 },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      gap: spacing.lg,
      padding: spacing.gutter,
    },
    textGroup: { gap: spacing.sm },
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stepText: { flex: 1 },
  });
