import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { Backdrop } from '../layout/Backdrop';
import { ErrorView } from './ErrorView';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

// Does not use `Screen`, whose providers or banner may be what failed.
function ErrorFallback({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.screen}>
      <Backdrop />
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorView title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
      </ScrollView>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1 },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xxl * 2,
    },
  });
