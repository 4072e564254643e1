import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import type { TaskRecord } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { useTheme } from '../../../shared/theme';
import { Badge, ListItem } from '../../../shared/ui';
import { selectSyncState, selectTasksById, useAppSelector } from '../../../store';
import { SyncStateBadge } from '../../../sync';
import { useTaskActions } from '../hooks/useTaskActions';
import { PRIORITY_TONES } from '../model/priorities';
import { hasCompletionChanged, selectLinkedLead } from '../model/selectors';
import { TaskCheckbox } from './TaskCheckbox';
import { useOpenTaskMenu } from './TaskMenuProvider';
import { TaskSubtitle } from './TaskSubtitle';

interface TaskRowProps {
  task: TaskRecord;
  showsLead?: boolean;
  /** For a list whose section titles show the day. Ignored for an overdue task. */
  hidesDay?: boolean;
}

/** Must be rendered in a `TaskList`. */
export const TaskRow = memo(function TaskRow({
  task,
  showsLead = false,
  hidesDay = false,
}: TaskRowProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { motion, spacing } = useTheme();
  const { haptics } = useDeviceServices();
  const { toggleCompletion } = useTaskActions();
  const openTaskMenu = useOpenTaskMenu();
  const lead = useAppSelector((state) => (showsLead ? selectLinkedLead(state, task.leadId) : undefined));
  const hasSyncFailed = useAppSelector((state) => selectSyncState(state, task.id) === 'failed');
  const isExiting = useAppSelector((state) => hasCompletionChanged(task, selectTasksById(state)));

  function toggleTask(): void {
    if (!task.done) {
      haptics.playSuccess();
    }
    void toggleCompletion(task);
  }

  return (
    <Animated.View
      style={{
        opacity: isExiting ? 0 : 1,
        transform: [{ translateX: isExiting ? spacing.xl : 0 }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: motion.durationMs,
        transitionTimingFunction: 'ease-in',
      }}
    >
      <ListItem
        title={task.title}
        titleTone={task.done ? 'muted' : 'default'}
        subtitle={<TaskSubtitle task={task} hidesDay={hidesDay} leadName={lead?.companyName} />}
        leadingControl={
          <TaskCheckbox
            label={task.title}
            tone={PRIORITY_TONES[task.priority]}
            isChecked={isExiting ? !task.done : task.done}
            isDisabled={isExiting}
            onPress={toggleTask}
          />
        }
        trailing={
          <>
            {!task.done && (
              <Badge label={t(`priorities.${task.priority}`)} tone={PRIORITY_TONES[task.priority]} />
            )}
            {hasSyncFailed && <SyncStateBadge recordId={task.id} />}
          </>
        }
        onPress={() => openTaskMenu({ task, lead })}
      />
    </Animated.View>
  );
});
