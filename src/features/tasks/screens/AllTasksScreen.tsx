import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLongDate, useNow } from '../../../shared/lib';
import type { ScreenProps } from '../../../shared/navigation';
import { CreateButton, EmptyView, Screen, SegmentedControl, TopBar } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { FirstSyncGate, useForceSync } from '../../../sync';
import { TaskList } from '../components/TaskList';
import { TaskRow } from '../components/TaskRow';
import { getDayStartMs } from '../model/dueDates';
import { selectCompletedTaskGroups, selectOpenTaskGroups, type TaskGroup } from '../model/selectors';

const TABS = ['upcoming', 'completed'] as const;

type TaskListTab = (typeof TABS)[number];

export function AllTasksScreen({ navigation }: ScreenProps<'AllTasks'>): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const forceSync = useForceSync();
  const todayStartMs = getDayStartMs(useNow());
  const [tab, setTab] = useState<TaskListTab>('upcoming');
  const groups = useAppSelector((state) =>
    tab === 'upcoming' ? selectOpenTaskGroups(state, todayStartMs) : selectCompletedTaskGroups(state),
  );

  const sections = useMemo(() => {
    function formatDay(day: TaskGroup['day']): string {
      if (day === 'overdue') return t('list.overdue');
      return day === todayStartMs ? t('common:dates.today') : formatLongDate(day);
    }
    return groups.map(({ day, tasks }) => ({ key: String(day), title: formatDay(day), items: tasks }));
  }, [groups, t, todayStartMs]);

  return (
    <Screen
      topBar={<TopBar title={t('list.title')} />}
      floatingButton={
        <CreateButton label={t('newTask')} onPress={() => navigation.navigate('TaskForm', {})} />
      }
    >
      <TaskList
        sections={sections}
        getItemKey={(task) => task.id}
        renderItem={(task) => <TaskRow task={task} showsLead hidesDay />}
        onRefresh={forceSync}
        header={
          <SegmentedControl<TaskListTab>
            label={t('list.title')}
            options={TABS.map((value) => ({ value, label: t(`list.${value}.tab`) }))}
            value={tab}
            onChange={setTab}
          />
        }
        empty={
          <FirstSyncGate>
            <EmptyView
              icon={tab === 'upcoming' ? 'calendar' : 'check-circle'}
              title={t(`list.${tab}.emptyTitle`)}
              message={t(`list.${tab}.emptyMessage`)}
            />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}
