import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { VisitRecord } from '../../../src/shared/api';
import { signInToApi, signInToPreview } from '../../e2e/support/sessions';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function openSeededLead(page: Page, t: TFunction, companyName: string): Promise<void> {
  await signInToPreview(page, 'agent');
  await page.getByRole('tab', { name: /Funnel|Funil/ }).click();
  await getButton(page, t('leads:search.title')).click();
  await page.getByLabel(t('leads:search.field')).fill(companyName);
  await getButton(page, new RegExp(companyName)).click();
}

export async function chooseFiles(page: Page, buttonName: string, files: ChosenFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function downloadSeededPhotos(): Promise<ChosenFile[]> {
  const client = await signInToApi('agent');
  const { data } = await client.get<{ items: VisitRecord[] }>('/visits');
  const mediaIds = data.items.flatMap((visit) => visit.mediaIds).slice(0, 2);
  return Promise.all(
    mediaIds.map(async (mediaId) => {
      const response = await client.get<Buffer>(`/media/${mediaId}/content`, { responseType: 'arraybuffer' });
      return { name: `${mediaId}.jpg`, mimeType: 'image/jpeg', buffer: response.data };
    }),
  );
}

/** Makes the browser refuse each later request that includes `trackKind`. */
export function denyCapture(page: Page, trackKind: 'audio' | 'video'): Promise<void> {
  return page.evaluate((deniedKind) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.[deniedKind]
        ? Promise.reject(new DOMException('Denied', 'NotAllowedError'))
        : getUserMedia(constraints);
  }, trackKind);
}
