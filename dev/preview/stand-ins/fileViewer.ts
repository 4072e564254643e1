import type { FileViewer, ViewableFile } from '../../../src/shared/device';
import { loadBlob } from './fileStore';

// An object URL has the preview's origin, so types that can run scripts (HTML, SVG, XML) are downloaded.
const DISPLAYABLE_MIME_TYPE = /^(image\/(jpeg|png|gif|webp)|audio\/\w+|video\/\w+|text\/plain)$/;

function isDisplayable(mimeType: string): boolean {
  return mimeType === 'application/pdf' ? navigator.pdfViewerEnabled : DISPLAYABLE_MIME_TYPE.test(mimeType);
}

async function createObjectUrl({ source, mimeType }: ViewableFile): Promise<string> {
  return URL.createObjectURL(new Blob([await loadBlob(source)], { type: mimeType }));
}

function downloadFile(objectUrl: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
}

export const fileViewer: FileViewer = {
  async openFile(file) {
    const objectUrl = await createObjectUrl(file);
    const viewerWindow = isDisplayable(file.mimeType) ? window.open(objectUrl) : null;
    if (!viewerWindow) {
      downloadFile(objectUrl, file.fileName);
    }
  },

  async shareFile(file) {
    downloadFile(await createObjectUrl(file), file.fileName);
  },
};
