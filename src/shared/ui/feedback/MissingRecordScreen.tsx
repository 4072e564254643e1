import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { TopBar } from '../layout/TopBar';
import { EmptyView } from './EmptyView';

interface MissingRecordScreenProps {
  /** The top bar title of the screen that this one replaces. */
  title: string;
  message?: string;
}

export function MissingRecordScreen({ title, message }: MissingRecordScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen topBar={<TopBar title={title} />}>
      <ScrollBody>
        <EmptyView
          icon="slash"
          tone="neutral"
          title={t('missingRecord.title')}
          message={message ?? t('missingRecord.message')}
          action={{ label: t('missingRecord.goBack'), onPress: () => navigation.goBack() }}
        />
      </ScrollBody>
    </Screen>
  );
}
