import {
  buildDeletion,
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
  buildTaskUpdate,
  buildVisitChanges,
} from '../../../../tests/support/changes';
import { FakeFileStore } from '../../../../tests/support/device';
import { selectEntries, type Change } from '../../../store';
import { describeDiscard, describeProgress, describeUpload } from '../model/descriptions';
import { listEntryFields } from '../model/entryFields';
import { createOutbox } from './createOutbox';

const MEGABYTE = 1024 ** 2;
const DOCUMENT_UPLOAD: Change = {
  op: 'uploadDocument',
  recordId: 'document-id',
  title: 'Articles of association',
  payload: { leadId: 'lead-id', category: 'registration', title: 'Articles of association' },
  file: { storageName: 'articles.pdf', mimeType: 'application/pdf', sizeBytes: 2 * MEGABYTE },
};

describe('describeUpload', () => {
  it.each<[string, Change]>([
    ['New lead', buildLeadCreation()],
    ['Lead edit', buildLeadUpdate('lead-id', { version: 1, notes: 'Call on Monday' })],
    ['Move to Qualified', buildLeadUpdate('lead-id', { version: 1, stage: 'qualified' })],
    ['Task marked as done', buildTaskUpdate('task-id', { version: 1, done: true })],
    ['Task marked as not done', buildTaskUpdate('task-id', { version: 1, done: false })],
    ['Visit deletion', buildDeletion('deleteVisit', 'visit-id')],
  ])('names the operation "%s"', async (expectedDescription, change) => {
    const { getUpload } = await createOutbox([change]);

    expect(describeUpload(getUpload(0), undefined)).toBe(expectedDescription);
  });

  it('adds the lead and the size of a file', async () => {
    const { getUpload } = await createOutbox([DOCUMENT_UPLOAD]);

    expect(describeUpload(getUpload(0), 'Café Três Rios')).toBe('Document · Café Três Rios · 2\u00A0MB');
  });
});

describe('describeProgress', () => {
  it.each([
    ['File 3 of 3 · 12 of 19 MB', 3, 12 * MEGABYTE, 19 * MEGABYTE],
    ['0.5 of 2 MB', 1, MEGABYTE / 2, 2 * MEGABYTE],
    ['0 of 0.1 MB', 1, 0, 900],
  ])('returns "%s"', (expectedDescription, fileCount, sentBytes, totalBytes) => {
    const description = describeProgress({ fileNumber: fileCount, fileCount, sentBytes, totalBytes });

    expect(description.replaceAll('\u00A0', ' ')).toBe(expectedDescription);
  });
});

describe('describeDiscard', () => {
  it('counts the work that depends on an unsent lead', async () => {
    const leadCreation = buildLeadCreation();
    const { store, getUpload } = await createOutbox([
      leadCreation,
      buildTaskCreation({ leadId: leadCreation.recordId }),
      ...buildVisitChanges(leadCreation.recordId, new FakeFileStore(), 2),
    ]);

    const { message } = describeDiscard(getUpload(0), selectEntries(store.getState()));

    expect(message).toMatch(/This also discards: 1\svisit, 1\stask, 2\sfiles\.$/);
  });

  it('names only the refused file of a visit', async () => {
    const { store, getUpload, refuseEntry } = await createOutbox(
      buildVisitChanges('lead-id', new FakeFileStore(), 2),
    );
    refuseEntry(1, 'unsupported_photo');

    const { title } = describeDiscard(getUpload(0), selectEntries(store.getState()));

    expect(title).toBe('Discard 1 file of “Plant inspection”?');
  });
});

describe('listEntryFields', () => {
  it('formats the fields of a creation and omits the blank ones', async () => {
    const { getEntry } = await createOutbox([buildLeadCreation({ product: 'receivables' })]);

    expect(listEntryFields(getEntry(0))).toEqual([
      { label: 'Company name', value: 'Transportes Ipê' },
      { label: 'CNPJ or CPF', value: '11.444.777/0001-61' },
      { label: 'Requested amount', value: 'R$\u00A0950,000.00' },
      { label: 'Product', value: 'Receivables' },
      { label: 'Stage', value: 'Prospect' },
    ]);
  });

  it('shows that an edit clears a field', async () => {
    const { getEntry } = await createOutbox([buildLeadUpdate('lead-id', { version: 1, notes: '' })]);

    expect(listEntryFields(getEntry(0))).toEqual([{ label: 'Notes', value: '(cleared)' }]);
  });
});
