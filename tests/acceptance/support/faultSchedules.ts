import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { selectIsSignedIn, selectLeadsById, selectTasksById, type Change } from '../../../src/store';
import { forceSync } from '../../../src/sync';
import {
  buildDeletion,
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
  buildTaskUpdate,
  buildVisitChanges,
} from '../../support/changes';
import { generateCnpj } from '../../support/documentNumbers';
import { FaultInjector, FAULTS, type Fault } from './FaultInjector';
import { SimulatedPhone, type PhoneSession } from './SimulatedPhone';

const EDITS = [
  'createLead',
  'updateLead',
  'updateLead',
  'deleteLead',
  'createTask',
  'updateTask',
  'deleteTask',
  'createVisit',
] as const;
const EVENTS = ['syncAll', 'syncAll', 'startSync', 'goOffline', 'restartApp'] as const;

interface Step {
  phoneIndex: number;
  faults: Fault[];
  edit: (typeof EDITS)[number];
  /** Chooses among the records that the phone shows. */
  recordIndex: number;
  event: (typeof EVENTS)[number];
}

export interface SavedChange {
  phoneIndex: number;
  change: Change;
}

export const scheduleArbitrary = fc.array<Step>(
  fc.record({
    phoneIndex: fc.nat(1),
    faults: fc.array(fc.constantFrom<Fault>('none', 'none', 'lostResponse', ...FAULTS), { maxLength: 2 }),
    edit: fc.constantFrom(...EDITS),
    recordIndex: fc.nat(5),
    event: fc.constantFrom(...EVENTS),
  }),
  { maxLength: 30, size: 'max' },
);

/** Runs `steps` on two new phones, then lets both sync without faults. */
export async function runSchedule(session: PhoneSession, steps: Step[]) {
  const faultInjector = new FaultInjector();
  const phones = [await SimulatedPhone.signIn(session), await SimulatedPhone.signIn(session)];
  const savedChanges: SavedChange[] = [];

  for (const step of steps) {
    const phone = phones[step.phoneIndex];
    faultInjector.queueFaults(step.faults);
    if (selectIsSignedIn(phone.state)) {
      const changes = buildChanges(phone, step, savedChanges);
      await phone.saveChanges(...changes);
      savedChanges.push(...changes.map((change) => ({ phoneIndex: step.phoneIndex, change })));
    }
    await applyEvent(phone, step.event);
  }

  faultInjector.clearFaults();
  // The first round ends the attempts in flight, the second sends the rest, the third pulls the other's.
  for (const phone of [...phones, ...phones, ...phones]) {
    await phone.syncAll();
  }
  return { phones, savedChanges };
}

async function applyEvent(phone: SimulatedPhone, event: Step['event']): Promise<void> {
  switch (event) {
    case 'syncAll':
      return phone.syncAll();
    case 'startSync':
      phone.setOnline(true);
      return void phone.store.dispatch(forceSync());
    case 'goOffline':
      return phone.setOnline(false);
    case 'restartApp':
      return phone.restartApp();
  }
}

/** Builds the step's edit, or else the creation of the record that the edit needs. */
function buildChanges(
  phone: SimulatedPhone,
  { edit, recordIndex }: Step,
  savedChanges: SavedChange[],
): Change[] {
  function pickRecord<Value>(recordsById: ReadonlyMap<string, Value>): Value | undefined {
    const records = savedChanges.flatMap(({ change }) => recordsById.get(change.recordId) ?? []);
    return records[recordIndex % records.length];
  }
  const lead = pickRecord(selectLeadsById(phone.state));
  const task = pickRecord(selectTasksById(phone.state));

  if (edit === 'createLead' || !lead) return [buildLeadCreation({ documentNumber: generateCnpj() })];
  if (edit === 'updateLead')
    return [buildLeadUpdate(lead.id, { version: lead.version, notes: randomUUID() })];
  if (edit === 'deleteLead') return [buildDeletion('deleteLead', lead.id)];
  if (edit === 'createVisit') return buildVisitChanges(lead.id, phone.services.fileStore, 2);
  if (edit === 'createTask' || !task) return [buildTaskCreation({ leadId: lead.id })];
  if (edit === 'updateTask')
    return [buildTaskUpdate(task.id, { version: task.version, title: randomUUID() })];
  return [buildDeletion('deleteTask', task.id)];
}
