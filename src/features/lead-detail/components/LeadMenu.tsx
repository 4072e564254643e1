import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRecord } from '../../../shared/api';
import { useStackNavigation } from '../../../shared/navigation';
import { ActionSheet, type SheetAction } from '../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../store';
import { canDeleteLead } from '../../leads';
import { useDeleteLead } from '../hooks/useDeleteLead';

interface LeadMenuProps {
  lead: LeadRecord;
  isVisible: boolean;
  onClose(): void;
}

export function LeadMenu({ lead, isVisible, onClose }: LeadMenuProps): ReactNode {
  const { t } = useTranslation(['leadDetail', 'errors']);
  const navigation = useStackNavigation();
  const user = useAppSelector(selectCurrentUser);
  const deleteLead = useDeleteLead(lead);

  const editAction: SheetAction = {
    label: t('actions.edit'),
    icon: 'edit-2',
    onPress: () => navigation.navigate('LeadForm', { leadId: lead.id }),
  };
  const deleteAction: SheetAction = {
    label: t('actions.delete'),
    icon: 'trash-2',
    isDestructive: true,
    disabledReason: canDeleteLead(user, lead) ? undefined : t('errors:lead_not_deletable'),
    onPress: deleteLead,
  };

  return (
    <ActionSheet
      isVisible={isVisible}
      title={lead.companyName}
      onClose={onClose}
      actions={lead.ownerId === user.id ? [editAction, deleteAction] : [editAction]}
    />
  );
}
