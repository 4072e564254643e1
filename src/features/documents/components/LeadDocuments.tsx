import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStackNavigation } from '../../../shared/navigation';
import { useTheme } from '../../../shared/theme';
import { EmptyView, ListGroup } from '../../../shared/ui';
import { selectHasRole, selectLeadDocuments, useAppSelector } from '../../../store';
import { FirstSyncGate } from '../../../sync';
import { groupDocumentsByCategory } from '../model/categories';
import { DocumentRow } from './DocumentRow';

interface LeadDocumentsProps {
  leadId: string;
  isReadOnly?: boolean;
  /** When the committee's evaluation was frozen. Documents added after it are marked. */
  frozenAt?: string | null;
}

/** The documents of a lead, with one card per category. It does not scroll. */
export function LeadDocuments({ leadId, isReadOnly = false, frozenAt }: LeadDocumentsProps): ReactNode {
  const { t } = useTranslation('documents');
  const { spacing } = useTheme();
  const navigation = useStackNavigation();
  const documents = useAppSelector((state) => selectLeadDocuments(state, leadId), shallowEqual);
  const canAttach = useAppSelector((state) => selectHasRole(state, 'agent')) && !isReadOnly;
  const openForm = (): void => navigation.navigate('DocumentForm', { leadId });

  if (documents.length === 0) {
    return (
      <FirstSyncGate>
        <EmptyView
          icon="paperclip"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={canAttach ? { label: t('form.title'), icon: 'plus', onPress: openForm } : undefined}
        />
      </FirstSyncGate>
    );
  }
  return (
    <View style={{ gap: spacing.md }}>
      {groupDocumentsByCategory(documents).map((group) => (
        <ListGroup key={group.category} title={t(`categories.${group.category}`)}>
          {group.documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              isReadOnly={isReadOnly}
              isAddedAfterFreeze={
                !!frozenAt && !document.isGenerated && Date.parse(document.uploadedAt) > Date.parse(frozenAt)
              }
            />
          ))}
        </ListGroup>
      ))}
    </View>
  );
}
