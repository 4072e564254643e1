import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Funnel: undefined;
  Committees: undefined;
  Settings: undefined;
};

/** A form given `entryId` opens with the values of that refused outbox entry, and saving replaces it. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PendingUploads: undefined;

  Search: undefined;
  LeadForm: { leadId?: string; entryId?: string };
  LeadDetail: { leadId: string; tab?: 'activity' | 'documents' | 'committee' };

  AllTasks: undefined;
  TaskForm: { taskId?: string; leadId?: string; title?: string; entryId?: string };

  VisitForm: { leadId: string };
  VisitDetail: { visitId: string };
  VisitCorrection: { visitId: string; entryId?: string };

  /** `documentId` selects a draft or a refused upload. */
  DocumentForm: { leadId: string; documentId?: string };

  StatementForm: { leadId: string; fiscalYear?: number; entryId?: string };

  Meeting: { committeeId: string };

  AgendaItem: { itemId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
