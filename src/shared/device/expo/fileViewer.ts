import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileViewer, ViewableFile } from '../contracts/network';
import { VIEWER_DIRECTORY_NAME } from './fileStore';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// Allows Latin letters with their accents. Android's URI parser rejects punctuation such as [ ] ^ |.
const UNSAFE_CHARACTERS = /[^\w\u00AA\u00BA\u00C0-\u024F .,()&-]+/g;
const FILE_EXTENSION = /\.\w{1,10}$/;
// A name may take 255 bytes, and an accented letter takes up to 4 once iOS decomposes it.
const MAX_STEM_LENGTH = 60;

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.normalize('NFC').replace(UNSAFE_CHARACTERS, '_');
  const extension = FILE_EXTENSION.exec(safeName)?.[0] ?? '';
  const stem = safeName.replace(FILE_EXTENSION, '').replace(/^[. ]+/, '');
  return (stem.slice(0, MAX_STEM_LENGTH) || '_') + extension;
}

/** Other apps show the name on disk, so a local file is also copied under its display name. */
async function createNamedCopy({ source, fileName }: ViewableFile): Promise<File> {
  const directory = new Directory(Paths.cache, VIEWER_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const namedCopy = new File(directory, sanitizeFileName(fileName));
  if (source.uri.startsWith('file:')) {
    await new File(source.uri).copy(namedCopy);
  } else {
    await File.downloadFileAsync(source.uri, namedCopy, { headers: source.headers ?? {} });
  }
  return namedCopy;
}

async function shareFile(file: ViewableFile): Promise<void> {
  const namedCopy = await createNamedCopy(file);
  await shareAsync(namedCopy.uri, { mimeType: file.mimeType });
}

async function openInAndroidViewer(file: ViewableFile): Promise<void> {
  const namedCopy = await createNamedCopy(file);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: namedCopy.contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views this type, which is usual for .p7s and .xml. The file can still be sent.
    await shareAsync(namedCopy.uri, { mimeType: file.mimeType });
  }
}

export const fileViewer: FileViewer = {
  // The iOS share sheet lists the apps that open the file.
  openFile: Platform.OS === 'android' ? openInAndroidViewer : shareFile,
  shareFile,
};
