import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { IconButton, MissingRecordScreen, Screen, TopBar } from '../../../shared/ui';
import { selectCurrentUser, selectLeadsById, useAppSelector } from '../../../store';
import { canEditLeads } from '../../leads';
import { SendFooter } from '../components/committee/SendFooter';
import { WithdrawFooter } from '../components/committee/WithdrawFooter';
import { LeadContent, type LeadTabProps } from '../components/LeadContent';
import { LeadMenu } from '../components/LeadMenu';
import { selectOpenItem } from '../model/agendaItems';
import { selectWithdrawalPermission } from '../model/withdrawal';

// Beyond this scroll offset the company name in `LeadSummary` is clipped, so the top bar shows it.
const COMPANY_NAME_OFFSET = 40;

export function LeadDetailScreen({ navigation, route }: ScreenProps<'LeadDetail'>): ReactNode {
  const { t } = useTranslation('leadDetail');
  const { leadId, tab = 'activity' } = route.params;
  const lead = useAppSelector((state) => selectLeadsById(state).get(leadId));

  if (!lead) {
    return <MissingRecordScreen title={t('title')} />;
  }
  return (
    <LeadScreen lead={lead} tab={tab} onTabChange={(nextTab) => navigation.setParams({ tab: nextTab })} />
  );
}

function LeadScreen({ lead, tab, onTabChange }: LeadTabProps): ReactNode {
  const { t } = useTranslation(['leadDetail', 'common']);
  const canEdit = canEditLeads(useAppSelector(selectCurrentUser));
  const openItem = useAppSelector((state) => selectOpenItem(state, lead.id));
  const withdrawalPermission = useAppSelector(
    (state) => openItem && selectWithdrawalPermission(state, openItem),
  );
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [showsCompanyName, setShowsCompanyName] = useState(false);

  function renderFooter(): ReactNode {
    if (openItem) {
      return withdrawalPermission !== 'denied' && <WithdrawFooter item={openItem} />;
    }
    return canEdit && !lead.isLocked && <SendFooter lead={lead} onSent={() => onTabChange('committee')} />;
  }

  const menuButton = (
    <IconButton
      icon="more-horizontal"
      label={t('common:moreActions')}
      onPress={() => setIsMenuVisible(true)}
    />
  );
  return (
    <Screen
      topBar={
        <TopBar title={showsCompanyName ? lead.companyName : t('title')} actions={canEdit && menuButton} />
      }
      footer={renderFooter()}
    >
      <LeadContent
        lead={lead}
        tab={tab}
        onTabChange={onTabChange}
        onScroll={({ nativeEvent }) => setShowsCompanyName(nativeEvent.contentOffset.y > COMPANY_NAME_OFFSET)}
      />
      <LeadMenu lead={lead} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </Screen>
  );
}
