import { formatFileSize } from '../../../shared/lib';
import type { IconName } from '../../../shared/ui';

// An extension contains a letter, so "Balancete 12.2026" has none.
const EXTENSION_PATTERN = /\.(?=\d*[a-z])([a-z\d]{2,7})$/i;

const ACCEPTED_EXTENSIONS = new Set([
  ...['pdf', 'doc', 'docx', 'odt', 'rtf', 'pptx'],
  ...['xls', 'xlsx', 'xlsm', 'xlsb', 'ods', 'csv', 'tsv'],
  ...['txt', 'xml', 'ofx', 'rem', 'ret', 'zip', 'p7s', 'p7m'],
  ...['jpg', 'jpeg', 'png', 'webp', 'gif', 'bmp', 'tif', 'tiff', 'heic', 'heif'],
]);
const ACCEPTED_MIME_TYPES = new Set(['application/pdf', 'application/zip', 'image/jpeg', 'image/png']);

/** Returns the lowercase extension without its dot, or null. */
function getExtension(fileName: string): string | null {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? null;
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** The server decides by content, so this refuses only a file that declares another type. */
export function isAcceptedFileType(fileName: string, mimeType: string): boolean {
  const extension = getExtension(fileName);
  return extension === null || ACCEPTED_EXTENSIONS.has(extension) || ACCEPTED_MIME_TYPES.has(mimeType);
}

export function getFileIcon(mimeType: string): IconName {
  if (mimeType.startsWith('image/')) return 'image';
  if (/spreadsheet|excel|csv|separated-values/.test(mimeType)) return 'grid';
  if (mimeType.includes('zip')) return 'archive';
  if (mimeType.includes('pkcs7')) return 'shield';
  return 'file-text';
}

/** "PDF · 2,1 MB" */
export function formatFileDetails(fileName: string, sizeBytes: number): string {
  return [getExtension(fileName)?.toUpperCase(), formatFileSize(sizeBytes)].filter(Boolean).join(' · ');
}
