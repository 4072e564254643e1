import { chooseFiles, getButton, openSeededLead } from './support/fieldWork';
import { test } from './support/fixtures';
import { editSyncPages } from './support/syncPages';

const LONG_COMPANY_NAME =
  'Metalúrgica Serra Azul Indústria e Comércio de Estruturas Metálicas do Vale do Paraíba Ltda.';
const LONG_USER_NAME = 'Ana Carolina Albuquerque de Souza Vasconcelos';
const LONG_TITLE = 'Vistoria das garantias e conferência do estoque de bobinas no galpão de Pindamonhangaba';

test.beforeEach(async ({ page, context, t }) => {
  await editSyncPages(page, ({ leads, users }) => ({
    leads: leads.map((lead) =>
      lead.companyName.startsWith('Metalúrgica Serra Azul')
        ? { ...lead, companyName: LONG_COMPANY_NAME }
        : lead,
    ),
    users: users.map((user) => ({ ...user, name: LONG_USER_NAME })),
  }));
  await openSeededLead(page, t, 'Metalúrgica Serra Azul');
  await context.setOffline(true);
});

test('a visit with long text', async ({ page, t, captureScreen }) => {
  const visitRow = getButton(page, new RegExp(LONG_TITLE));
  await getButton(page, t('leadDetail:actions.newVisit')).click();
  await page.getByLabel(t('visits:fields.address')).fill(LONG_TITLE);
  await page.getByLabel(t('visits:fields.purpose')).fill(LONG_TITLE);
  await captureScreen('visit-form-long');

  await getButton(page, t('visits:form.save')).click();
  await visitRow.evaluate((row) => row.scrollIntoView());
  await captureScreen('visit-row-long');

  await visitRow.click();
  await captureScreen('visit-detail-long');
});

test('a document draft with long text', async ({ page, t, captureScreen }) => {
  const draftLink = getButton(page, new RegExp(t('documents:draftNotice')));
  const menuButton = getButton(page, t('documents:list.actions', { title: LONG_TITLE }));
  const pdf = { name: `${LONG_TITLE}.pdf`, mimeType: 'application/pdf', buffer: Buffer.alloc(400_000) };
  await getButton(page, t('leadDetail:actions.attach')).click();
  await chooseFiles(page, t('media:sources.files'), [pdf]);
  await page.getByText(pdf.name).waitFor();
  await getButton(page, t('close')).click();
  await captureScreen('document-form-exit');

  await page.getByText(t('drafts:keep')).click();
  await draftLink.scrollIntoViewIfNeeded();
  await captureScreen('document-draft-notice');

  await draftLink.click();
  await captureScreen('document-form-restored');

  await page.getByRole('radio', { name: t('documents:categories.guarantee') }).click();
  await getButton(page, t('documents:form.submit')).click();
  await menuButton.evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen('document-list-long');

  await menuButton.click();
  await captureScreen('document-menu-long');
});
