import {
  chooseFiles,
  denyCapture,
  downloadSeededPhotos,
  getButton,
  openSeededLead,
} from './support/fieldWork';
import { test } from './support/fixtures';

test.use({
  permissions: ['geolocation', 'camera', 'microphone'],
  geolocation: { latitude: -23.55052, longitude: -46.63331, accuracy: 12 },
});

test.beforeEach(({ page, t }) => openSeededLead(page, t, 'Metalúrgica Serra Azul'));

test('a report written offline', async ({ page, context, t, captureScreen }) => {
  const emptyPhoto = { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };
  await context.setOffline(true);
  await getButton(page, t('leadDetail:actions.newVisit')).click();
  await page.getByText(t('visits:location.states.captured')).waitFor();
  await page.getByLabel(t('visits:fields.address')).fill('Av. das Indústrias, 1200');
  await page.getByLabel(t('visits:fields.purpose')).fill('Stock count');
  await captureScreen('visit-form');

  await page.getByLabel(t('visits:fields.findings')).fill('Two shifts running. Stock matches the ledger.');
  await page.getByLabel(t('visits:fields.nextSteps')).fill('Send the proposal');
  await page.getByRole('checkbox', { name: t('visits:followUp.create') }).click();
  await chooseFiles(page, t('media:sources.library'), [...(await downloadSeededPhotos()), emptyPhoto]);
  await page.getByText(t('errors:empty_file')).waitFor();
  await page.getByText(t('media:videoLimitHint')).scrollIntoViewIfNeeded();
  await captureScreen('visit-form-media');

  await getButton(page, t('close')).click();
  await captureScreen('visit-form-exit');

  await page.getByText(t('drafts:keep')).click();
  await getButton(page, new RegExp(t('visits:draftNotice'))).waitFor();
  await captureScreen('visit-draft-notice');

  await getButton(page, new RegExp(t('visits:draftNotice'))).click();
  await captureScreen('visit-form-restored');

  await getButton(page, t('visits:form.save')).click();
  await getButton(page, /Stock count/).evaluate((row) => row.scrollIntoView());
  await captureScreen('visit-row-local');

  await getButton(page, /Stock count/).click();
  await captureScreen('visit-detail-local');
});

test('editing the location', async ({ page, t, captureScreen }) => {
  await getButton(page, t('leadDetail:actions.newVisit')).click();
  await getButton(page, t('visits:location.edit')).click();
  await captureScreen('visit-location-menu');

  await getButton(page, t('visits:location.enter')).click();
  await page.getByLabel(t('visits:location.coordinates')).fill('-23,55');
  await getButton(page, t('visits:location.confirm')).click();
  await captureScreen('visit-location-invalid');
});

test('denied permissions', async ({ page, context, t, captureScreen }) => {
  await context.clearPermissions();
  await context.grantPermissions(['camera']);
  await getButton(page, t('leadDetail:actions.newVisit')).click();
  await page.getByText(t('visits:location.states.empty')).waitFor();
  await getButton(page, t('visits:form.save')).click();
  await captureScreen('visit-location-denied');

  await denyCapture(page, 'audio');
  await getButton(page, t('media:sources.camera')).click();
  await page.getByRole('tab', { name: t('media:camera.modes.video') }).click();
  await captureScreen('camera-microphone-denied');

  await denyCapture(page, 'video');
  await getButton(page, t('media:camera.flip')).click();
  await captureScreen('camera-unavailable');

  await getButton(page, t('close')).click();
  await getButton(page, t('media:sources.camera')).click();
  await page.getByText(t('media:videoLimitHint')).scrollIntoViewIfNeeded();
  await captureScreen('camera-denied');
});

test('the camera', async ({ page, t, captureScreen }) => {
  await getButton(page, t('leadDetail:actions.newVisit')).click();
  await getButton(page, t('media:sources.camera')).click();
  await getButton(page, t('media:camera.shutter.photo')).click();
  await getButton(page, t('done')).waitFor();
  await captureScreen('camera-photo');

  await page.getByRole('tab', { name: t('media:camera.modes.video') }).click();
  await getButton(page, t('media:camera.shutter.video')).click();
  await captureScreen('camera-recording');

  await getButton(page, t('media:camera.stopRecording')).click();
  await page.getByRole('heading', { name: t('media:countOfLimit', { itemCount: 2, limit: 20 }) }).waitFor();
  await getButton(page, t('done')).click();
  await page.getByText(t('media:videoLimitHint')).scrollIntoViewIfNeeded();
  await captureScreen('visit-form-video');

  await getButton(page, t('media:videoPosition', { position: 2, total: 2 })).click();
  await captureScreen('viewer-video');
});

test('a synced visit', async ({ page, context, t, captureScreen }) => {
  const firstPhoto = getButton(page, /^(Photo|Foto) 1 /);
  await getButton(page, /Plant inspection/).click();
  await captureScreen('visit-detail');

  await context.setOffline(true);
  await firstPhoto.click();
  await page.getByText(t('media:loadFailures.offline')).first().waitFor();
  await captureScreen('viewer-offline');

  await context.setOffline(false);
  await page.getByRole('img', { name: /^(Photo|Foto) 1 / }).waitFor();
  await captureScreen('viewer-photo');

  await page.mouse.dblclick(120, 400);
  await captureScreen('viewer-zoomed');

  await getButton(page, t('close')).click();
  await getButton(page, t('visits:correction.open')).click();
  await captureScreen('visit-correction');
});
