import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildLeadCreation,
  buildLeadUpdate,
  buildTaskCreation,
  buildVisitChanges,
} from '../../../../tests/support/changes';
import { FakeFileStore } from '../../../../tests/support/device';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildTask } from '../../../../tests/support/records';
import { selectEntries, type Change } from '../../../store';
import { LEAD, STATEMENT, VIDEO_UPLOAD, renderPendingUploads } from './pendingUploadsSupport';

describe('a refused entry', () => {
  async function renderRefusedTask() {
    const app = await renderPendingUploads();
    app.server.setError('POST /tasks', 403, { code: 'permission_denied' });
    await app.queueChanges([buildTaskCreation()]);
    return app;
  }

  it("shows as failed with the server's reason", async () => {
    await renderRefusedTask();

    expect(await screen.findByText('Your role does not allow this action.')).toBeOnTheScreen();
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('is sent again by Retry', async () => {
    const { server } = await renderRefusedTask();
    server.setResponse('POST /tasks', buildTask());

    await pressButton('Retry: Call back');

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  });

  it.each([
    { isConfirmed: true, expectedEntryCount: 0 },
    { isConfirmed: false, expectedEntryCount: 1 },
  ])(
    'is discarded only with confirmation (isConfirmed $isConfirmed)',
    async ({ isConfirmed, expectedEntryCount }) => {
      const { store, services } = await renderRefusedTask();
      services.dialogs.isConfirmed = isConfirmed;

      await pressButton('Discard: Call back');

      expect(selectEntries(store.getState())).toHaveLength(expectedEntryCount);
    },
  );

  it('stays listed when discarding it cannot be written', async () => {
    const { services } = await renderRefusedTask();
    services.keyValueStore.failsWrites = true;

    await pressButton('Discard: Call back');

    expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard: Call back' })).toBeOnTheScreen();
  });

  it.each([
    { route: 'POST /leads', title: 'Transportes Ipê', changes: [buildLeadCreation()] },
    { route: 'POST /tasks', title: 'Call back', changes: [buildTaskCreation()] },
    {
      route: 'POST /visits',
      title: 'Plant inspection',
      changes: buildVisitChanges(LEAD.id, new FakeFileStore(), 0),
    },
  ])('opens in its form after $route is refused', async ({ route, title, changes }) => {
    const { server, queueChanges } = await renderPendingUploads();
    server.setError(route, 422, { code: 'validation_failed' });
    await queueChanges(changes);

    await pressButton(`Edit: ${title}`);

    expect(screen.getByDisplayValue(title)).toBeOnTheScreen();
  });

  it('opens a refused statement in its form with the unsent figure', async () => {
    const { server, navigation } = await renderPendingUploads();
    server.setError(`PUT /leads/${LEAD.id}/financial-statements/${STATEMENT.fiscalYear}`, 422, {
      code: 'validation_failed',
    });
    await act(async () =>
      navigation.navigate('StatementForm', { leadId: LEAD.id, fiscalYear: STATEMENT.fiscalYear }),
    );
    await fillField('Net profit or loss', '123456');
    await pressButton(/^Save/);

    await pressButton(/^Edit: Metalúrgica Serra Azul/);

    expect(screen.getByLabelText('Net profit or loss')).toHaveDisplayValue(/123,456\.00/);
  });

  it('shows its text for copying after its record is gone', async () => {
    const { server, queueChanges } = await renderPendingUploads();
    server.setError('PATCH /leads/deleted-lead-id', 404, { code: 'not_found' });
    await queueChanges([buildLeadUpdate('deleted-lead-id', { version: 1, notes: 'Wants 36 months' })]);

    await pressButton('View contents: Transportes Ipê');

    expect(screen.getByText('Wants 36 months')).toHaveProp('selectable', true);
  });

  it('shares its file', async () => {
    const { services, queueChanges } = await renderPendingUploads();
    const body = JSON.stringify({ code: 'video_too_long', message: '' });
    services.fileUploader.sendRequest = async () => ({ status: 422, body });
    await queueChanges([VIDEO_UPLOAD]);
    await pressButton('View contents: Plant inspection');

    await pressButton('Share plant.mp4');

    expect(services.fileViewer.sharedFiles).toEqual([
      {
        source: { uri: services.fileStore.getUri('video.mp4') },
        fileName: 'plant.mp4',
        mimeType: 'video/mp4',
      },
    ]);
  });
});

it('closes the details of an upload once it is sent', async () => {
  const { server, services, queueChanges } = await renderPendingUploads({ isOffline: true });
  server.setResponse('POST /tasks', buildTask());
  await queueChanges([buildTaskCreation()]);
  await pressButton(/Call back/);
  const sheetHeading = screen.getByRole('heading', { name: 'Call back' });

  await act(async () => services.networkMonitor.setOnline(true));

  await waitFor(() => expect(sheetHeading).not.toBeOnTheScreen());
});

describe('a duplicate document number', () => {
  const DUPLICATE_ERROR = { code: 'duplicate_document_number', currentRecord: LEAD };

  it('links to the lead that has the number', async () => {
    const { server, navigation, queueChanges } = await renderPendingUploads();
    server.setError('POST /leads', 409, DUPLICATE_ERROR);
    await queueChanges([buildLeadCreation()]);

    await pressButton(/Open Metalúrgica Serra Azul/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: LEAD.id } });
  });

  it('says what moves and what is discarded before moving the queued work', async () => {
    const { server, services, queueChanges } = await renderPendingUploads();
    const leadCreation = buildLeadCreation();
    server.setError('POST /leads', 409, DUPLICATE_ERROR);
    services.dialogs.isConfirmed = false;
    await queueChanges([leadCreation, buildTaskCreation({ leadId: leadCreation.recordId })]);

    await pressButton('Move my work to that lead');

    expect(services.dialogs.requests[0]?.message).toMatch(
      /This moves: 1\stask\. .*“Transportes Ipê”, is discarded/,
    );
  });
});

describe('work whose lead was deleted', () => {
  async function openMoveSheet(otherChanges: Change[] = []) {
    const app = await renderPendingUploads();
    app.server.setError('POST /tasks', 404, { code: 'not_found' });
    await app.queueChanges([buildTaskCreation({ leadId: 'deleted-lead-id' }), ...otherChanges]);
    await pressButton('Move to another lead: Call back');
    return app;
  }

  it('is sent under the lead that the user chooses', async () => {
    const { server } = await openMoveSheet();
    server.setResponse('POST /tasks', buildTask());
    await pressButton(/^Move to:/);
    await pressButton(/Metalúrgica Serra Azul/);

    await pressButton('Move');

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
    expect(server.listRequestBodies('POST /tasks').at(-1)).toMatchObject({ leadId: LEAD.id });
  });

  it('asks for a lead before moving', async () => {
    await openMoveSheet();

    await pressButton('Move');

    expect(screen.getByText('Choose the lead that receives this work.')).toBeOnTheScreen();
  });

  it('warns that an edit of the deleted lead does not move', async () => {
    await openMoveSheet([buildLeadUpdate('deleted-lead-id', { version: 1, notes: 'Wants 36 months' })]);

    expect(screen.getByText(/Your unsent edit to the deleted lead will be discarded/)).toBeOnTheScreen();
  });
});
