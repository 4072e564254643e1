import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import {
  buildAgendaItem,
  buildCommittee,
  buildLead,
  buildMediaItem,
  buildVisit,
} from '../../../../tests/support/records';
import { getLateChange, selectEarlierDecisions, selectMediaGroups } from '../model/dossier';
import { computeSectionOffset, findSectionAtOffset } from '../model/sections';

const LEAD = buildLead();
const BEFORE_FREEZE = '2027-01-08T12:00:00Z';
const FROZEN_AT = '2027-01-08T12:00:00.500000Z';
const AFTER_FREEZE = '2027-01-08T09:00:01-03:00';

test.each([
  { createdAt: BEFORE_FREEZE, correctedAt: null, frozenAt: FROZEN_AT, expectedChange: null },
  { createdAt: BEFORE_FREEZE, correctedAt: BEFORE_FREEZE, frozenAt: FROZEN_AT, expectedChange: null },
  { createdAt: BEFORE_FREEZE, correctedAt: AFTER_FREEZE, frozenAt: FROZEN_AT, expectedChange: 'corrected' },
  { createdAt: AFTER_FREEZE, correctedAt: AFTER_FREEZE, frozenAt: FROZEN_AT, expectedChange: 'added' },
  { createdAt: AFTER_FREEZE, correctedAt: null, frozenAt: null, expectedChange: null },
])(
  'the late change of a visit created $createdAt and corrected $correctedAt is $expectedChange',
  ({ frozenAt, expectedChange, ...timestamps }) => {
    expect(getLateChange(buildVisit(timestamps), frozenAt)).toBe(expectedChange);
  },
);

test('photos are grouped by visit, without the files and visits that have nothing to show', async () => {
  const photo = buildMediaItem();
  const visit = buildVisit({ id: photo.parentId, leadId: LEAD.id, mediaIds: ['pending-upload', photo.id] });
  const records = { visits: [visit, buildVisit({ leadId: LEAD.id })], mediaItems: [photo] };
  const { store } = await createSignedInStore({ records });

  const groups = selectMediaGroups(store.getState(), LEAD.id);

  expect(groups).toMatchObject([{ visit: { id: visit.id }, mediaItems: [{ id: photo.id }] }]);
});

test('earlier decisions leave out withdrawn and later items', async () => {
  const committee = buildCommittee();
  const item = buildAgendaItem(committee, LEAD, { status: 'decided', createdAt: '2026-06-01T12:00:00Z' });
  const earlierItem = buildAgendaItem(committee, LEAD, {
    status: 'decided',
    createdAt: '2026-05-01T12:00:00Z',
  });
  const withdrawnItem = buildAgendaItem(committee, LEAD, {
    status: 'withdrawn',
    createdAt: '2026-04-01T12:00:00Z',
  });
  const laterItem = buildAgendaItem(committee, LEAD, {
    status: 'decided',
    createdAt: '2026-07-01T12:00:00Z',
  });
  const { store } = await createSignedInStore({
    records: { agendaItems: [item, earlierItem, withdrawnItem, laterItem] },
  });

  expect(selectEarlierDecisions(store.getState(), item)).toMatchObject([{ id: earlierItem.id }]);
});

describe('section positions', () => {
  const heights = { client: 800, photos: 300, financial: 700, risk: 900, documents: 200, decision: 600 };

  it('starts a section where the preceding ones end', () => {
    expect(computeSectionOffset(heights, 'risk')).toBe(1800);
  });

  it.each([
    [-200, 'client'],
    [0, 'client'],
    [1600, 'financial'],
    [1799.5, 'risk'],
    [2700, 'documents'],
    [5000, 'decision'],
  ])('at scroll offset %d selects %s', (scrollOffset, expectedSection) => {
    expect(findSectionAtOffset(heights, scrollOffset)).toBe(expectedSection);
  });
});
