import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createPickedDocument } from '../../../../tests/support/capturedFiles';
import type { FakeDeviceServices } from '../../../../tests/support/device';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildDocument, buildLead } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { selectEntries } from '../../../store';

const LEAD = buildLead();

describe('form', () => {
  function renderForm({ isOffline = false } = {}) {
    return renderScreen('DocumentForm', { leadId: LEAD.id }, { records: { leads: [LEAD] }, isOffline });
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

  test('discarding deletes the picked file', async () => {
    const { services } = await renderForm();
    await pickFile(services);

    await pressButton('Close');

    expect(services.dialogs.requests).toHaveLength(1);
    expect(services.fileStore.listStorageNames()).toEqual([]);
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

  test('editing a refused entry replaces it and its file', async () => {
    const { store, services, navigation } = await renderRefusedUpload();
    await pressButton('Close');
    await act(async () => {
      services.networkMonitor.setOnline(false);
      navigation.navigate('DocumentForm', {
        leadId: LEAD.id,
        entryId: selectEntries(store.getState())[0]?.id,
      });
    });
    await pressButton('Remove: balanço_2026.pdf');
    await pickFile(services, { fileName: 'DRE.pdf' });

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
