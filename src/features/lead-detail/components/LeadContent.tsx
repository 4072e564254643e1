import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import type { LeadRecord } from '../../../shared/api';
import { SegmentedControl, type ListSection } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { useForceSync } from '../../../sync';
import { DocumentDraftNotice, LeadDocuments } from '../../documents';
import { TaskList } from '../../tasks';
import { VisitDraftNotice } from '../../visits';
import { selectLeadActivity, type ActivityItem } from '../model/activity';
import { ActivityRow } from './activity/ActivityRow';
import { EmptyActivity } from './activity/EmptyActivity';
import { CommitteeTab } from './committee/CommitteeTab';
import { LeadDetails } from './header/LeadDetails';
import { LeadOutcome } from './header/LeadOutcome';
import { LeadSummary } from './header/LeadSummary';
import { LockNotice } from './header/LockNotice';
import { SyncFailureNotice } from './header/SyncFailureNotice';

const TABS = ['activity', 'documents', 'committee'] as const;

type LeadTab = (typeof TABS)[number];

export interface LeadTabProps {
  lead: LeadRecord;
  tab: LeadTab;
  onTabChange(tab: LeadTab): void;
}

interface LeadContentProps extends LeadTabProps {
  onScroll: ScrollViewProps['onScroll'];
}

/** One list holds the header and every tab, so that changing tab keeps the scroll position. */
export function LeadContent({ lead, tab, onTabChange, onScroll }: LeadContentProps): ReactNode {
  const { t } = useTranslation('leadDetail');
  const forceSync = useForceSync();
  const { openTasks, history } = useAppSelector((state) => selectLeadActivity(state, lead.id));

  const activitySections = useMemo(
    (): ListSection<ActivityItem>[] => [
      { key: 'openTasks', title: t('activity.openTasks'), items: openTasks },
      { key: 'history', title: t('activity.history'), items: history },
    ],
    [history, openTasks, t],
  );

  return (
    <TaskList
      sections={tab === 'activity' ? activitySections : []}
      getItemKey={(item) => item.record.id}
      renderItem={(item) => <ActivityRow item={item} />}
      onRefresh={forceSync}
      onScroll={onScroll}
      header={
        <>
          <SyncFailureNotice leadId={lead.id} />
          <LeadSummary lead={lead} />
          <LeadOutcome lead={lead} />
          {lead.isLocked && <LockNotice leadId={lead.id} />}
          <LeadDetails lead={lead} />
          <VisitDraftNotice leadId={lead.id} />
          <DocumentDraftNotice leadId={lead.id} />
          <SegmentedControl
            label={t('tabsLabel')}
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={onTabChange}
          />
          {tab === 'documents' && <LeadDocuments leadId={lead.id} />}
          {tab === 'committee' && <CommitteeTab leadId={lead.id} />}
        </>
      }
      empty={tab === 'activity' && <EmptyActivity leadId={lead.id} />}
    />
  );
}
