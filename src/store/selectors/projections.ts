import type { UserRecord } from '../../shared/api';
import type { FileEntry, OutboxEntry } from '../outbox/entry';
import type { EntryProjection } from './overlay';

const INITIAL_VERSION = 1;

export const projectLeadEntry: EntryProjection<'leads'> = (lead, entry, user) => {
  if (entry.op === 'createLead') {
    return {
      ...entry.payload,
      ...buildUnconfirmedFields(entry),
      orgId: user.orgId,
      ownerId: user.id,
      version: INITIAL_VERSION,
      createdAt: entry.createdAt,
      updatedAt: entry.createdAt,
      wonAt: isWonStage(entry.payload.stage) ? entry.createdAt : null,
      hasAgendaItems: false,
      isLocked: false,
      latestDecision: null,
      approvedItemId: null,
    };
  }
  if (entry.op === 'updateLead' && lead) {
    const editedLead = { ...lead, ...entry.payload, updatedAt: entry.createdAt };
    const isWon = isWonStage(editedLead.stage);
    return {
      ...editedLead,
      lostReason: editedLead.stage === 'lost' ? editedLead.lostReason : null,
      wonAt: isWon ? (lead.wonAt ?? entry.createdAt) : null,
      approvedItemId: isWon ? lead.approvedItemId : null,
    };
  }
  return undefined;
};

export const projectTaskEntry: EntryProjection<'tasks'> = (task, entry, user) => {
  if (entry.op === 'createTask') {
    return { ...entry.payload, ...buildUnconfirmedFields(entry), ownerId: user.id, version: INITIAL_VERSION };
  }
  return entry.op === 'updateTask' && task ? { ...task, ...entry.payload } : undefined;
};

export const projectVisitEntry: EntryProjection<'visits'> = (visit, entry, user) => {
  if (entry.op === 'createVisit') {
    return {
      ...entry.payload,
      ...buildUnconfirmedFields(entry),
      authorId: user.id,
      pendingMediaIds: entry.payload.mediaIds,
      syncState: 'uploading',
      version: INITIAL_VERSION,
      createdAt: entry.createdAt,
      correctedAt: null,
    };
  }
  if (entry.op === 'updateVisit' && visit) {
    const { discardedMediaIds = [], ...fieldValues } = entry.payload;
    const isRetained = (mediaId: string): boolean => !discardedMediaIds.includes(mediaId);
    return {
      ...visit,
      ...fieldValues,
      mediaIds: visit.mediaIds.filter(isRetained),
      pendingMediaIds: visit.pendingMediaIds.filter(isRetained),
    };
  }
  return undefined;
};

export const projectDocumentEntry: EntryProjection<'documents'> = (_document, entry, user) =>
  entry.op === 'uploadDocument'
    ? { ...entry.payload, ...buildFileFields(entry, user), isGenerated: false }
    : undefined;

export const projectMediaEntry: EntryProjection<'mediaItems'> = (_mediaItem, entry, user) =>
  entry.op === 'uploadMedia'
    ? {
        ...entry.payload,
        ...buildFileFields(entry, user),
        leadId: entry.payload.parentType === 'lead' ? entry.payload.parentId : null,
        durationSec: entry.payload.durationSec ?? null,
        capturedAt: entry.payload.capturedAt ?? entry.createdAt,
      }
    : undefined;

export const projectStatementEntry: EntryProjection<'financialStatements'> = (_statement, entry, user) =>
  entry.op === 'saveStatement'
    ? { ...entry.payload, ...buildUnconfirmedFields(entry), enteredBy: user.id, enteredAt: entry.createdAt }
    : undefined;

export const projectMinutesEntry: EntryProjection<'committees'> = (committee, entry) =>
  entry.op === 'updateMinutes' && committee ? { ...committee, ...entry.payload } : undefined;

function isWonStage(stage: string): boolean {
  return stage === 'won' || stage === 'client';
}

function buildUnconfirmedFields(entry: OutboxEntry) {
  return { id: entry.recordId, changeSequence: 0 };
}

function buildFileFields(entry: FileEntry, user: UserRecord) {
  const { storageName, mimeType, sizeBytes } = entry.file;
  return {
    ...buildUnconfirmedFields(entry),
    storagePath: '',
    fileName: entry.payload.fileName ?? storageName,
    mimeType,
    sizeBytes,
    uploadedBy: user.id,
    uploadedAt: entry.createdAt,
  };
}
