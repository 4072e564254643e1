import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AgendaItemScreen, MeetingProvider, MeetingScreen } from '../../features/committees';
import { DocumentFormScreen } from '../../features/documents';
import { LeadDetailScreen } from '../../features/lead-detail';
import { LeadFormScreen, SearchScreen } from '../../features/leads';
import { PendingUploadsScreen, SyncBannerProvider } from '../../features/outbox';
import { StatementFormScreen } from '../../features/scoring';
import { AllTasksScreen, TaskFormScreen, TaskReminders } from '../../features/tasks';
import { VisitCorrectionScreen, VisitDetailScreen, VisitFormScreen } from '../../features/visits';
import type { StackRoutes } from '../../shared/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainNavigator(): ReactNode {
  return (
    <SyncBannerProvider>
      <MeetingProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PendingUploads" component={PendingUploadsScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="LeadForm" component={LeadFormScreen} />
          <Stack.Screen name="LeadDetail" component={LeadDetailScreen} />
          <Stack.Screen name="AllTasks" component={AllTasksScreen} />
          <Stack.Screen name="TaskForm" component={TaskFormScreen} />
          <Stack.Screen name="VisitForm" component={VisitFormScreen} getId={({ params }) => params.leadId} />
          <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
          <Stack.Screen name="VisitCorrection" component={VisitCorrectionScreen} />
          <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
          <Stack.Screen name="StatementForm" component={StatementFormScreen} />
          <Stack.Screen name="AgendaItem" component={AgendaItemScreen} />
          <Stack.Screen name="Meeting" component={MeetingScreen} />
        </Stack.Navigator>
      </MeetingProvider>
      <TaskReminders />
    </SyncBannerProvider>
  );
}
