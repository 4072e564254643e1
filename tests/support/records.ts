import { randomUUID } from 'node:crypto';
import type {
  AgendaItemRecord,
  CommitteeRecord,
  DocumentRecord,
  FinancialStatementRecord,
  LeadRecord,
  MediaItemRecord,
  OrganizationRecord,
  TaskRecord,
  UserRecord,
  VisitRecord,
  VoteRecord,
} from '../../src/shared/api';

const CREATED_AT = '2027-01-04T12:00:00Z';

function buildSyncedFields() {
  return { id: randomUUID(), changeSequence: 1 };
}

export const ORGANIZATION: OrganizationRecord = {
  ...buildSyncedFields(),
  name: 'Horizonte Securitizadora',
  language: 'en',
  timeZone: 'America/Sao_Paulo',
  quorum: null,
};

export function buildUser(overrides: Partial<UserRecord> = {}): UserRecord {
  return {
    ...buildSyncedFields(),
    orgId: ORGANIZATION.id,
    name: 'Ana Souza',
    email: 'ana@example.com',
    roles: ['agent'],
    canVote: false,
    isActive: true,
    ...overrides,
  };
}

export const AGENT = buildUser();
export const OTHER_AGENT = buildUser({ name: 'Rafael Moura', email: 'rafael@example.com' });
export const VOTER = buildUser({
  name: 'Bruno Lima',
  email: 'bruno@example.com',
  roles: ['member'],
  canVote: true,
});
export const SECRETARY = buildUser({ name: 'Clara Nunes', email: 'clara@example.com', roles: ['secretary'] });
export const ADMIN = buildUser({ name: 'Marina Costa', email: 'marina@example.com', roles: ['admin'] });

export function buildLead(overrides: Partial<LeadRecord> = {}): LeadRecord {
  return {
    ...buildSyncedFields(),
    orgId: ORGANIZATION.id,
    ownerId: AGENT.id,
    companyName: 'Metalúrgica Serra Azul',
    documentNumber: '11222333000181',
    contactName: 'Helena Prado',
    contactPhone: '+5511987654321',
    requestedAmount: 2_400_000_00,
    product: 'CCB',
    stage: 'prospect',
    lostReason: null,
    notes: '',
    version: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    wonAt: null,
    hasAgendaItems: false,
    isLocked: false,
    latestDecision: null,
    approvedItemId: null,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<TaskRecord> = {}): TaskRecord {
  return {
    ...buildSyncedFields(),
    ownerId: AGENT.id,
    leadId: null,
    title: 'Collect the signed proposal',
    priority: 'medium',
    dueAt: new Date().toISOString(),
    done: false,
    doneAt: null,
    reminder: false,
    version: 1,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<VisitRecord> = {}): VisitRecord {
  return {
    ...buildSyncedFields(),
    leadId: randomUUID(),
    authorId: AGENT.id,
    visitedAt: CREATED_AT,
    lat: null,
    lng: null,
    accuracyMeters: null,
    address: null,
    purpose: 'Plant inspection',
    findings: '',
    nextSteps: '',
    mediaIds: [],
    pendingMediaIds: [],
    syncState: 'synced',
    version: 1,
    createdAt: CREATED_AT,
    correctedAt: null,
    ...overrides,
  };
}

function buildFileFields() {
  return {
    ...buildSyncedFields(),
    storagePath: randomUUID(),
    sizeBytes: 2048,
    uploadedBy: AGENT.id,
    uploadedAt: CREATED_AT,
  };
}

export function buildDocument(overrides: Partial<DocumentRecord> = {}): DocumentRecord {
  return {
    ...buildFileFields(),
    leadId: randomUUID(),
    category: 'financials',
    title: 'Balance sheet 2026',
    fileName: 'balanço.pdf',
    mimeType: 'application/pdf',
    isGenerated: false,
    ...overrides,
  };
}

export function buildMediaItem(overrides: Partial<MediaItemRecord> = {}): MediaItemRecord {
  return {
    ...buildFileFields(),
    parentType: 'visit',
    parentId: randomUUID(),
    leadId: null,
    kind: 'photo',
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
    durationSec: null,
    capturedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildStatement(overrides: Partial<FinancialStatementRecord> = {}): FinancialStatementRecord {
  return {
    ...buildSyncedFields(),
    leadId: randomUUID(),
    fiscalYear: 2025,
    netSales: 10_000_000_00,
    operatingProfit: 1_200_000_00,
    netProfit: 800_000_00,
    depreciation: 200_000_00,
    currentAssets: 4_000_000_00,
    totalAssets: 9_000_000_00,
    currentLiabilities: 2_000_000_00,
    totalLiabilities: 4_500_000_00,
    retainedEarnings: 1_500_000_00,
    version: 1,
    enteredBy: AGENT.id,
    enteredAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCommittee(overrides: Partial<CommitteeRecord> = {}): CommitteeRecord {
  return {
    ...buildSyncedFields(),
    orgId: ORGANIZATION.id,
    scheduledAt: new Date().toISOString(),
    status: 'scheduled',
    secretaryId: SECRETARY.id,
    minutes: '',
    attendeeIds: [],
    version: 1,
    startedAt: null,
    closedAt: null,
    cancelledAt: null,
    minutesSavedAt: null,
    pendingMediaIds: [],
    quorum: null,
    ...overrides,
  };
}

export function buildVote(overrides: Partial<VoteRecord> = {}): VoteRecord {
  return {
    id: randomUUID(),
    agendaItemId: randomUUID(),
    userId: VOTER.id,
    choice: 'approve',
    comment: null,
    conflictOfInterest: false,
    castAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds an open item that is pending evaluation. */
export function buildAgendaItem(
  committee: CommitteeRecord,
  lead: LeadRecord,
  overrides: Partial<AgendaItemRecord> = {},
): AgendaItemRecord {
  const { companyName, documentNumber, product, requestedAmount } = lead;
  return {
    ...buildSyncedFields(),
    committeeId: committee.id,
    leadId: lead.id,
    companyName,
    documentNumber,
    product,
    requestedAmount,
    order: 1,
    status: 'open',
    version: 1,
    createdAt: CREATED_AT,
    withdrawnAt: null,
    frozenAt: null,
    statements: [],
    ratios: [],
    score: null,
    riskBand: null,
    criteria: [],
    methodology: '',
    modelVersion: null,
    pendingReason: 'no_statements',
    tally: { approve: 0, reject: 0, abstain: 0 },
    votes: [],
    decision: null,
    reason: null,
    justification: null,
    terms: null,
    quorum: null,
    decidedAt: null,
    decidedBy: null,
    ...overrides,
  };
}
