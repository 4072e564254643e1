import type { Route } from '@playwright/test';
import { chooseFiles, downloadSeededPhotos, getButton, openSeededLead } from './support/fieldWork';
import { test } from './support/fixtures';

function buildPdf(sizeMegabytes: number) {
  return {
    name: 'contrato_social_consolidado.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(sizeMegabytes * 1024 * 1024),
  };
}

test.beforeEach(({ page, t }) => openSeededLead(page, t, 'Metalúrgica Serra Azul'));

test('attaching offline', async ({ page, context, t, captureScreen }) => {
  await context.setOffline(true);
  await getButton(page, t('leadDetail:actions.attach')).click();
  await captureScreen('document-form');

  await chooseFiles(page, t('media:sources.files'), [buildPdf(30)]);
  await page.getByText(t('errors:file_too_large')).waitFor();
  await getButton(page, t('documents:form.submit')).click();
  await captureScreen('document-form-invalid');

  await chooseFiles(page, t('media:sources.library'), (await downloadSeededPhotos()).slice(0, 1));
  await page.getByRole('radio', { name: t('documents:categories.guarantee') }).click();
  await page.getByLabel(t('documents:form.documentTitle')).fill('Matrícula do galpão');
  await page.getByRole('img', { name: t('media:file.preview') }).waitFor();
  await captureScreen('document-form-photo');

  await getButton(page, t('documents:form.submit')).click();
  const menuButton = getButton(page, t('documents:list.actions', { title: 'Matrícula do galpão' }));
  await menuButton.evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await page.getByText(t('documents:upload.deferred')).waitFor({ state: 'hidden' });
  await captureScreen('document-list');

  await menuButton.click();
  await captureScreen('document-menu');
});

test('an upload that the server refuses', async ({ page, t, captureScreen }) => {
  const heldUpload = new Promise<Route>((resolve) => void page.route('**/documents', resolve));
  await getButton(page, t('leadDetail:actions.attach')).click();
  await chooseFiles(page, t('media:sources.files'), [buildPdf(2)]);
  await getButton(page, /contrato_social/).waitFor();
  await page.getByRole('radio', { name: t('documents:categories.contract') }).click();
  await getButton(page, t('documents:form.submit')).click();
  const uploadRoute = await heldUpload;
  await captureScreen('document-uploading');

  await uploadRoute.fulfill({ status: 415, json: { code: 'unsupported_file_type', message: '' } });
  await page.getByText(t('errors:unsupported_file_type')).waitFor();
  await captureScreen('document-form-refused');

  await getButton(page, t('close')).click();
  await page.getByRole('tab', { name: t('leadDetail:tabs.documents') }).click();
  await page.getByText(t('errors:unsupported_file_type')).scrollIntoViewIfNeeded();
  await captureScreen('document-list-refused');
});
