import type { ReactNode } from 'react';
import { TaskRow } from '../../../tasks';
import { VisitRow } from '../../../visits';
import type { ActivityItem } from '../../model/activity';
import { StageChangeRow } from './StageChangeRow';

export function ActivityRow({ item }: { item: ActivityItem }): ReactNode {
  switch (item.type) {
    case 'task':
      return <TaskRow task={item.record} />;
    case 'visit':
      return <VisitRow visit={item.record} />;
    case 'stageChange':
      return <StageChangeRow stageChange={item.record} />;
  }
}
