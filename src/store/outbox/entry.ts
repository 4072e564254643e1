import type {
  DocumentUpload,
  ErrorBody,
  FinancialStatementInput,
  FinancialStatementRecord,
  CommitteeUpdate,
  LeadCreate,
  LeadUpdate,
  MediaUpload,
  TaskCreate,
  TaskUpdate,
  VisitCreate,
  VisitUpdate,
} from '../../shared/api';
import type { CollectionName } from '../records/recordsState';

/** A file in `FileStore`. */
export interface StoredFile {
  storageName: string;
  mimeType: string;
  sizeBytes: number;
}

/** Every field is present, so that the record can be shown before the server has applied its defaults. */
type Creation<Request> = Required<Omit<Request, 'id'>>;

/** A write that works offline. `title` names the record in Pending uploads, even after it is gone. */
export type Change = { recordId: string; title: string } & (
  | { op: 'createLead'; payload: Creation<LeadCreate> }
  | { op: 'updateLead'; payload: LeadUpdate }
  | { op: 'deleteLead' }
  | { op: 'createTask'; payload: Creation<TaskCreate> }
  | { op: 'updateTask'; payload: TaskUpdate }
  | { op: 'deleteTask' }
  | { op: 'createVisit'; payload: Creation<VisitCreate> }
  | { op: 'updateVisit'; payload: VisitUpdate }
  | { op: 'deleteVisit' }
  | {
      op: 'saveStatement';
      payload: Omit<FinancialStatementInput, 'id'> &
        Pick<FinancialStatementRecord, 'leadId' | 'fiscalYear' | 'version'>;
    }
  | { op: 'updateMinutes'; payload: Required<Pick<CommitteeUpdate, 'version' | 'minutes'>> }
  | { op: 'uploadMedia'; payload: Omit<MediaUpload, 'id' | 'file'>; file: StoredFile }
  | { op: 'uploadDocument'; payload: Omit<DocumentUpload, 'id' | 'file'>; file: StoredFile }
  | { op: 'deleteDocument' }
);

export type Operation = Change['op'];

/**
 * - `failed`: the attempts ran out on transient errors; reconnecting requeues it.
 * - `refused`: the server refused it; it waits for the user.
 * - `conflict`: the server had a newer version; it waits for the user.
 */
type EntryStatus = 'pending' | 'failed' | 'refused' | 'conflict';

/** This shape is stored on phones: changing it needs a migration in `persistence.ts`. */
export type OutboxEntry = Change & {
  /** Sent as the Idempotency-Key, so a changed payload always takes a new id. */
  id: string;
  createdAt: string;
  status: EntryStatus;
  attempts: number;
  nextAttemptAtMs: number;
  lastError: ErrorBody | null;
};

export type EntryOf<Op extends Operation> = Extract<OutboxEntry, { op: Op }>;
export type FileEntry = EntryOf<'uploadMedia' | 'uploadDocument'>;
export type RecordEntry = Exclude<OutboxEntry, FileEntry>;
export type UpdateEntry = Extract<OutboxEntry, { payload: { version: number } }>;

export const OPERATIONS = {
  createLead: { collection: 'leads', kind: 'create' },
  updateLead: { collection: 'leads', kind: 'update' },
  deleteLead: { collection: 'leads', kind: 'delete' },
  createTask: { collection: 'tasks', kind: 'create' },
  updateTask: { collection: 'tasks', kind: 'update' },
  deleteTask: { collection: 'tasks', kind: 'delete' },
  createVisit: { collection: 'visits', kind: 'create' },
  updateVisit: { collection: 'visits', kind: 'update' },
  deleteVisit: { collection: 'visits', kind: 'delete' },
  saveStatement: { collection: 'financialStatements', kind: 'update' },
  updateMinutes: { collection: 'committees', kind: 'update' },
  uploadMedia: { collection: 'mediaItems', kind: 'create' },
  uploadDocument: { collection: 'documents', kind: 'create' },
  deleteDocument: { collection: 'documents', kind: 'delete' },
} as const satisfies Record<Operation, { collection: CollectionName; kind: string }>;

export const INITIAL_DELIVERY_STATE = {
  status: 'pending',
  attempts: 0,
  nextAttemptAtMs: 0,
  lastError: null,
} as const;

export function isFileEntry(entry: OutboxEntry): entry is FileEntry {
  return 'file' in entry;
}

export function isRecordEntry(entry: OutboxEntry): entry is RecordEntry {
  return !isFileEntry(entry);
}

export function isCreateEntry(entry: OutboxEntry): boolean {
  return OPERATIONS[entry.op].kind === 'create';
}

export function isUpdateEntry(entry: OutboxEntry): entry is UpdateEntry {
  return OPERATIONS[entry.op].kind === 'update';
}

/** Returns true if `entry` links a task to another lead, or to none. */
export function isTaskMove(entry: OutboxEntry): boolean {
  return entry.op === 'updateTask' && 'leadId' in entry.payload;
}

/** Whether screens show `entry` and later entries wait for it. A refused edit does neither: the server won. */
export function isInEffect(entry: OutboxEntry): boolean {
  return entry.status === 'pending' || entry.status === 'failed' || isCreateEntry(entry);
}

/** Returns the id of the lead, visit or meeting that must exist on the server before `entry` is sent. */
export function getParentId(entry: Change): string | null {
  if (entry.op === 'uploadMedia') {
    return entry.payload.parentId;
  }
  return 'payload' in entry && 'leadId' in entry.payload ? (entry.payload.leadId ?? null) : null;
}

export function mergePayload<Entry extends OutboxEntry>(entry: Entry, fieldValues: object): Entry {
  return 'payload' in entry ? { ...entry, payload: { ...entry.payload, ...fieldValues } } : entry;
}
