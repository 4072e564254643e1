import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import type { FileStore } from '../contracts/storage';

const CAPTURE_DIRECTORY_NAME = 'Captures';
export const VIEWER_DIRECTORY_NAME = 'ViewedFiles';

// expo-audio chooses the directory and the file name of a recording.
const RECORDING_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
const RECORDING_NAME_PREFIX = 'recording-';

// The Expo modules leave the originals of captured and picked files in these cache directories.
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function getParentDirectory(storageName: string): Directory {
  const isRecording = storageName.startsWith(RECORDING_NAME_PREFIX);
  return new Directory(Paths.document, isRecording ? RECORDING_DIRECTORY_NAME : CAPTURE_DIRECTORY_NAME);
}

function getStoredFile(storageName: string): File {
  return new File(getParentDirectory(storageName), storageName);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileStore: FileStore = {
  async importFile(sourceUri, storageName) {
    getParentDirectory(storageName).create({ idempotent: true });
    await new File(sourceUri).move(getStoredFile(storageName), { overwrite: true });
  },

  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  getUri: (storageName) => getStoredFile(storageName).uri,

  async listFiles() {
    return [CAPTURE_DIRECTORY_NAME, RECORDING_DIRECTORY_NAME]
      .map((name) => new Directory(Paths.document, name))
      .flatMap((directory) => (directory.exists ? directory.list() : []))
      .map((file) => file.name);
  },

  async deleteFile(storageName) {
    deleteIfExists(getStoredFile(storageName));
  },

  async clearFiles() {
    deleteIfExists(new Directory(Paths.document, CAPTURE_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.document, RECORDING_DIRECTORY_NAME));
    TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },

  async clearCaches() {
    deleteIfExists(new Directory(Paths.cache, VIEWER_DIRECTORY_NAME));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
