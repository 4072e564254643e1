import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry(): void;
}

export function ErrorView({ title, message, onRetry }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-triangle"
      tone="negative"
      title={title ?? t('loadError.title')}
      message={message}
      action={{ label: t('tryAgain'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
