import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createPickedDocument } from '../../../../tests/support/capturedFiles';
import { createFakeDeviceServices, type FakeDeviceServices } from '../../../../tests/support/device';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildDocument, buildLead } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { selectEntries, selectHasUnsentWork } from '../../../store';

const LEAD = buildLead();
const OTHER_LEAD = buildLead({ companyName: 'Transportes Ipê', documentNumber: '11444777000161' });

describe('form', () => {
  function renderForm({ isOffline = false, services = createFakeDeviceServices() } = {}) {
    return renderScreen(
      'DocumentForm',
      { leadId: LEAD.id },
      { records: { leads: [LEAD, OTHER_LEAD] }, isOffline, services },
    );
  }

  async function pickFile(services: FakeDeviceServices, overrides = {}) {
    services.mediaPicker.selectedDocument = createPickedDocument(services.fileStore, overrides);
    await pressButton('Files');
  }

  async function attachFile(services: FakeDeviceServices) {
    await pickFile(services);
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Financials' }));
    await pressButton('Attach');
  }

  test('names each missing input', async () => {
    await renderForm();

    await pressButton('Attach');

    expect(screen.getByText('Add the file that you want to attach.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  test('the default title follows a replaced file', async () => {
    const { services } = await renderForm();
    await pickFile(services);
    await pressButton('Remove: balanço_2026.pdf');

    await pickFile(services, { fileName: 'contrato social.pdf' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Contrato social');
  });

  test('picking a file keeps a typed title', async () => {
    const { services } = await renderForm();
    await fillField('Title', 'Audited balance sheet');

    await pickFile(services);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Audited balance sheet');
  });

  test('one photo closes the camera and becomes the file', async () => {
    await renderForm();
    await pressButton('Camera');

    await pressButton('Take photo');

    expect(screen.queryByTestId('camera-preview')).not.toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Preview of the photo' })).toBeOnTheScreen();
  });

  test('a picked file that fails to open offline is not reported as remote', async () => {
    const { services } = await renderForm({ isOffline: true });
    jest.spyOn(services.fileViewer, 'openFile').mockRejectedValue(new Error('No space for the copy'));
    await pickFile(services);

    await pressButton(/^balanço_2026/);

    expect(screen.getByText(/could not be opened. Check the free space/)).toBeOnTheScreen();
  });

  test('removing the picked file deletes it', async () => {
    const { services } = await renderForm();
    await pickFile(services);

    await pressButton('Remove: balanço_2026.pdf');

    expect(services.fileStore.listStorageNames()).toEqual([]);
  });

  test('discarding deletes the draft and its file', async () => {
    const { store, services } = await renderForm();
    await pickFile(services);

    await pressButton('Close');
    await pressButton(/Discard draft/);

    expect(selectHasUnsentWork(store.getState())).toBe(false);
    expect(services.fileStore.listStorageNames()).toEqual([]);
  });

  test('a restart restores the photo and the title', async () => {
    const { services } = await renderForm();
    await pressButton('Camera');
    await pressButton('Take photo');
    await fillField('Title', 'Signed guarantee');

    await act(async () => services.system.setForeground(false));
    await screen.unmountAsync();
    await renderForm({ services });

    expect(screen.getByRole('img', { name: 'Preview of the photo' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Signed guarantee');
    expect(services.fileStore.listStorageNames()).toHaveLength(1);
  });

  test('attaching removes the draft', async () => {
    const { store, services } = await renderForm({ isOffline: true });

    await attachFile(services);

    expect(store.getState().drafts.values).toEqual({});
  });

  test('attaches to another lead when its own is deleted', async () => {
    const { store, services, receiveChanges } = await renderForm();
    await receiveChanges({ deletions: [{ collection: 'leads', id: LEAD.id }] });
    await act(async () => services.networkMonitor.setOnline(false));
    await pressButton(/^Lead:/);
    await pressButton(/Transportes Ipê/);

    await attachFile(services);

    expect(selectEntries(store.getState())).toMatchObject([{ payload: { leadId: OTHER_LEAD.id } }]);
  });

  test('offline, the document is listed as local and its file is kept', async () => {
    const { services } = await renderForm({ isOffline: true });

    await attachFile(services);

    expect(screen.getByText('Balanço 2026')).toBeOnTheScreen();
    expect(screen.getByText('Local')).toBeOnTheScreen();
    expect(services.fileStore.listStorageNames()).toHaveLength(1);
  });

  test('shows the progress of the upload', async () => {
    const { services } = await renderForm();
    let endUpload: () => void;
    services.fileUploader.sendRequest = ({ onProgress }) => {
      onProgress(40, 100);
      return new Promise((_resolve, reject) => (endUpload = reject));
    };

    await attachFile(services);

    expect(screen.getByLabelText('Upload of Balanço 2026')).toHaveAccessibilityValue({ now: 40 });
    await act(async () => endUpload());
  });

  test('returns to the lead once the file is stored', async () => {
    const { services, navigation } = await renderForm();
    services.fileUploader.sendRequest = async ({ fields }) => ({
      status: 201,
      body: JSON.stringify(buildDocument({ id: fields.id, leadId: LEAD.id, changeSequence: 100 })),
    });

    await attachFile(services);

    expect(screen.getByText('Document attached.')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { tab: 'documents' } });
  });

  async function renderRefusedUpload() {
    const app = await renderForm();
    const body = JSON.stringify({ code: 'unsupported_file_type', message: '' });
    app.services.fileUploader.sendRequest = async () => ({ status: 415, body });
    await attachFile(app.services);
    return app;
  }

  test('a refusal returns to the form with its reason', async () => {
    await renderRefusedUpload();

    expect(screen.getByText(/This type of file is not accepted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Balanço 2026');
  });

  async function replaceRefusedFile() {
    const app = await renderRefusedUpload();
    await pressButton('Close');
    await act(async () => {
      app.services.networkMonitor.setOnline(false);
      app.navigation.navigate('PendingUploads');
    });
    await pressButton('Edit: Balanço 2026');
    await pressButton('Remove: balanço_2026.pdf');
    await pickFile(app.services, { fileName: 'DRE.pdf' });
    return app;
  }

  test('a kept edit of a refused entry reopens with its new file', async () => {
    await replaceRefusedFile();
    await pressButton('Close');
    await pressButton(/Keep as a draft/);

    await pressButton('Edit: Balanço 2026');

    expect(screen.getByText('DRE.pdf')).toBeOnTheScreen();
  });

  test('saving an edit of a refused entry returns to Pending uploads', async () => {
    const { navigation } = await replaceRefusedFile();

    await pressButton('Attach');

    expect(navigation.getCurrentRoute()?.name).toBe('PendingUploads');
  });

  test('editing a refused entry replaces it and its file', async () => {
    const { store, services } = await replaceRefusedFile();

    await pressButton('Attach');

    expect(selectEntries(store.getState())).toMatchObject([
      { status: 'pending', payload: { fileName: 'DRE.pdf', category: 'financials' } },
    ]);
    expect(services.fileStore.listStorageNames()).toHaveLength(1);
  });
});

describe('list', () => {
  const document = buildDocument({ leadId: LEAD.id });

  function renderList({ isOffline = false } = {}) {
    return renderScreen(
      'LeadDetail',
      { leadId: LEAD.id, tab: 'documents' },
      { records: { leads: [LEAD], documents: [document] }, isOffline },
    );
  }

  test('opens a document in the system viewer', async () => {
    const { services } = await renderList();

    await pressButton(/^Balance sheet 2026/);

    expect(services.fileViewer.openedFiles).toMatchObject([
      {
        fileName: 'balanço.pdf',
        source: { uri: expect.stringContaining(`/documents/${document.id}/content`) },
      },
    ]);
  });

  test('explains a document that cannot be downloaded offline', async () => {
    const { services } = await renderList({ isOffline: true });
    services.fileViewer.failsDownloads = true;

    await pressButton(/^Balance sheet 2026/);

    expect(screen.getByText('This file is not on this phone. Connect to open it.')).toBeOnTheScreen();
  });

  test('deletes a document after a confirmation', async () => {
    const { store, services } = await renderList({ isOffline: true });
    await pressButton('Actions for Balance sheet 2026');

    await pressButton('Delete');

    expect(services.dialogs.requests).toHaveLength(1);
    expect(selectEntries(store.getState())).toMatchObject([{ op: 'deleteDocument', recordId: document.id }]);
  });
});
