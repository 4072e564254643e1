import { randomUUID } from 'node:crypto';
import type { LeadUpdate, TaskUpdate } from '../../src/shared/api';
import type { Change } from '../../src/store';
import { SAMPLE_JPEG } from './device/sampleFiles';
import type { FakeFileStore } from './device/storage';

type ChangeOf<Op> = Extract<Change, { op: Op }>;

export function buildLeadCreation(
  overrides: Partial<ChangeOf<'createLead'>['payload']> = {},
): ChangeOf<'createLead'> {
  const payload = {
    companyName: 'Transportes Ipê',
    documentNumber: '11444777000161',
    contactName: '',
    contactPhone: '',
    requestedAmount: 950_000_00,
    product: 'CCB',
    stage: 'prospect',
    lostReason: null,
    notes: '',
    ...overrides,
  } as const;
  return { op: 'createLead', recordId: randomUUID(), title: payload.companyName, payload };
}

export function buildLeadUpdate(leadId: string, payload: LeadUpdate): ChangeOf<'updateLead'> {
  return { op: 'updateLead', recordId: leadId, title: 'Transportes Ipê', payload };
}

export function buildTaskCreation(
  overrides: Partial<ChangeOf<'createTask'>['payload']> = {},
): ChangeOf<'createTask'> {
  const payload = {
    leadId: null,
    title: 'Call back',
    priority: 'medium',
    dueAt: new Date().toISOString(),
    done: false,
    doneAt: null,
    reminder: false,
    ...overrides,
  } as const;
  return { op: 'createTask', recordId: randomUUID(), title: payload.title, payload };
}

export function buildTaskUpdate(taskId: string, payload: TaskUpdate): ChangeOf<'updateTask'> {
  return { op: 'updateTask', recordId: taskId, title: 'Call back', payload };
}

export function buildDeletion(op: 'deleteLead' | 'deleteTask' | 'deleteVisit', recordId: string): Change {
  return { op, recordId, title: 'Deleted record' };
}

/** Returns the visit's creation followed by the uploads of `photoCount` photos, which it adds to `fileStore`. */
export function buildVisitChanges(leadId: string, fileStore: FakeFileStore, photoCount: number): Change[] {
  const visitId = randomUUID();
  const uploads = Array.from({ length: photoCount }, () => buildPhotoUpload(visitId, fileStore));
  const payload = {
    leadId,
    visitedAt: new Date().toISOString(),
    lat: null,
    lng: null,
    accuracyMeters: null,
    address: null,
    purpose: 'Plant inspection',
    findings: '',
    nextSteps: '',
    mediaIds: uploads.map((upload) => upload.recordId),
  };
  return [{ op: 'createVisit', recordId: visitId, title: payload.purpose, payload }, ...uploads];
}

function buildPhotoUpload(visitId: string, fileStore: FakeFileStore): Change {
  const file = { storageName: `${randomUUID()}.jpg`, mimeType: 'image/jpeg', sizeBytes: SAMPLE_JPEG.length };
  fileStore.writeBytes(fileStore.getUri(file.storageName), SAMPLE_JPEG);
  return {
    op: 'uploadMedia',
    recordId: randomUUID(),
    title: 'Plant inspection',
    payload: { parentType: 'visit', parentId: visitId, kind: 'photo', fileName: 'photo.jpg' },
    file,
  };
}
