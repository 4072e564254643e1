import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileViewer } from '../fileViewer';
import { File, resetFileSystem, sizesByUri } from './fileSystemMock';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => jest.requireActual('./fileSystemMock'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DIRECTORY_URI = 'file:///cache/ViewedFiles/uuid';
const REMOTE_FILE = {
  source: { uri: 'https://server.test/documents/1/content', headers: { Authorization: 'Bearer token' } },
  fileName: 'Ata.pdf',
  mimeType: 'application/pdf',
};

afterEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

test('downloads a remote file with its authorization headers', async () => {
  await fileViewer.shareFile(REMOTE_FILE);

  const { uri, headers } = REMOTE_FILE.source;
  expect(File.downloadFileAsync).toHaveBeenCalledWith(uri, { uri: `${DIRECTORY_URI}/Ata.pdf` }, { headers });
});

test('copies a local file under its display name and keeps the original', async () => {
  const uri = 'file:///documents/Captures/1.pdf';
  sizesByUri.set(uri, 10);

  await fileViewer.shareFile({ ...REMOTE_FILE, source: { uri } });

  expect([...sizesByUri.keys()]).toEqual([uri, `${DIRECTORY_URI}/Ata.pdf`]);
});

test.each([
  ['Balanço nº 3 (São João).pdf', 'Balanço nº 3 (São João).pdf'],
  ['Balanço.pdf'.normalize('NFD'), 'Balanço.pdf'],
  ['Ata 08/01/2027.pdf', 'Ata 08_01_2027.pdf'],
  ['../records.db', '_records.db'],
  ['DRE [100%].xlsx', 'DRE _100_.xlsx'],
  ['..', '_'],
  [`${'ç'.repeat(200)}.pdf`, `${'ç'.repeat(60)}.pdf`],
])('shares %s as %s', async (fileName, expectedName) => {
  await fileViewer.shareFile({ ...REMOTE_FILE, fileName });

  expect(shareAsync).toHaveBeenCalledWith(`${DIRECTORY_URI}/${expectedName}`, {
    mimeType: 'application/pdf',
  });
});

test('rejects and shows nothing when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('response has status 404'));

  await expect(fileViewer.openFile(REMOTE_FILE)).rejects.toThrow('404');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('opens the share sheet when no viewer activity is available', async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error('No Activity found to handle Intent'));

  await fileViewer.openFile(REMOTE_FILE);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('grants the viewer read access to a content URI', async () => {
    await fileViewer.openFile(REMOTE_FILE);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://provider/cache/ViewedFiles/uuid/Ata.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });
}
