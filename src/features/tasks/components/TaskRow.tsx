import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { TaskRecord } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { useTheme } from '../../../shared/theme';
import { Badge, ListItem } from '../../../shared/ui';
import { selectSyncState, useAppSelector } from '../../../store';
import { SyncStateBadge } from '../../../sync';
import { useTaskActions } from '../hooks/useTaskActions';
import { PRIORITY_TONES } from '../model/priorities';
import { selectLinkedLead } from '../model/selectors';
import { TaskCheckbox } from './TaskCheckbox';
import { useOpenTaskMenu } from './TaskMenuProvider';
import { TaskSubtitle } from './TaskSubtitle';

interface TaskRowProps {
  task: TaskRecord;
  showsLead?: boolean;
  /** For a list whose sections name the day. An overdue task still shows its own. */
  hidesDay?: boolean;
}

/** Requires a `TaskMenuProvider`. */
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
  const exitDurationMs = useReducedMotion() ? 0 : motion.durationMs;
  // An id rather than a flag, because the list can recycle this row for another task.
  const [exitingTaskId, setExitingTaskId] = useState<string | null>(null);
  const isExiting = exitingTaskId === task.id;

  // Saving removes the row from its section at once, so the animation runs first.
  function animateAndToggle(): void {
    if (!task.done) {
      haptics.playSuccess();
    }
    setExitingTaskId(task.id);
    setTimeout(async () => {
      await toggleCompletion(task);
      setExitingTaskId(null);
    }, exitDurationMs);
  }

  return (
    <Animated.View
      style={{
        opacity: isExiting ? 0 : 1,
        transform: [{ translateX: isExiting ? spacing.xl : 0 }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: exitDurationMs,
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
            onPress={animateAndToggle}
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
