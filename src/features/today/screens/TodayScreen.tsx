import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLongDate, useNow } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { CreateButton, IconButton, LargeTopBar, Screen } from '../../../shared/ui';
import { selectHasSynced, useAppSelector } from '../../../store';
import { FirstSyncGate, useForceSync } from '../../../sync';
import { VotePromptCard } from '../../committees';
import { DocumentDraftNotice } from '../../documents';
import { getDayStartMs, selectCanManageTasks, TaskList, TaskRow } from '../../tasks';
import { VisitDraftNotice } from '../../visits';
import { DaySummary } from '../components/DaySummary';
import { EmptyDay, ReadOnlyDay } from '../components/EmptyDay';
import { selectDayPlan } from '../model/dayPlan';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation(['today', 'app', 'tasks']);
  const { navigate } = useStackNavigation();
  const forceSync = useForceSync();
  const now = useNow();
  const plan = useAppSelector((state) => selectDayPlan(state, getDayStartMs(now)));
  const canManageTasks = useAppSelector(selectCanManageTasks);
  const hasSynced = useAppSelector(selectHasSynced);
  const sections = useMemo(
    () => (canManageTasks ? [{ key: 'tasks', items: plan.tasks }] : []),
    [canManageTasks, plan.tasks],
  );
  // The empty state has its own button to add a task.
  const isEmpty = hasSynced && plan.tasks.length === 0;

  return (
    <Screen
      topBar={
        <LargeTopBar
          eyebrow={formatLongDate(now)}
          title={t('app:tabs.Today')}
          actions={
            canManageTasks && (
              <IconButton
                icon="calendar"
                label={t('tasks:list.title')}
                onPress={() => navigate('AllTasks')}
              />
            )
          }
        />
      }
      floatingButton={
        canManageTasks &&
        !isEmpty && <CreateButton label={t('addTask')} onPress={() => navigate('TaskForm', {})} />
      }
    >
      <TaskList
        sections={sections}
        getItemKey={(task) => task.id}
        renderItem={(task) => <TaskRow task={task} showsLead />}
        onRefresh={forceSync}
        header={
          <>
            {canManageTasks && <DaySummary plan={plan} />}
            <VotePromptCard />
            <VisitDraftNotice />
            <DocumentDraftNotice />
          </>
        }
        empty={
          <FirstSyncGate>
            {canManageTasks ? <EmptyDay nextTask={plan.nextTask} /> : <ReadOnlyDay />}
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}
