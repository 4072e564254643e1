import { mediaPicker } from '../mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const { getDocumentAsync } = jest.requireMock('expo-document-picker');
const { launchImageLibraryAsync, getPendingResultAsync } = jest.requireMock('expo-image-picker');

const OPTIONS = { selectionLimit: 5, allowsVideos: true };
const CANCELED_RESULT = { canceled: true, assets: null };
const uri = 'file:///cache/1';

describe('pickMedia', () => {
  test.each([
    [
      { type: 'image', uri },
      { kind: 'photo', uri },
    ],
    [
      { type: 'video', uri, mimeType: 'video/quicktime', duration: 61_000 },
      { kind: 'video', uri, mimeType: 'video/quicktime', durationSec: 61 },
    ],
    [
      { type: 'video', uri, duration: 60_040 },
      { kind: 'video', uri, mimeType: 'video/mp4', durationSec: 60 },
    ],
  ])('converts the asset %j', async (asset, expectedMedia) => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await mediaPicker.pickMedia(OPTIONS)).toEqual([expectedMedia]);
  });

  test.each([
    [OPTIONS, { mediaTypes: ['images', 'videos'], allowsMultipleSelection: true, selectionLimit: 5 }],
    [
      { selectionLimit: 1, allowsVideos: false },
      { mediaTypes: ['images'], allowsMultipleSelection: false },
    ],
  ])('restricts the picker to %j', async (options, expectedOptions) => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    await mediaPicker.pickMedia(options);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
  });

  test('returns no media when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await mediaPicker.pickMedia(OPTIONS)).toEqual([]);
  });

  test('rejects a selection limit of 0', async () => {
    await expect(mediaPicker.pickMedia({ ...OPTIONS, selectionLimit: 0 })).rejects.toThrow(RangeError);
  });

  test('rejects when the picker cannot read the selection', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

    await expect(mediaPicker.pickMedia(OPTIONS)).rejects.toThrow('Failed to read');
  });
});

describe('recoverPendingMedia', () => {
  test('returns the pending selection', async () => {
    getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ type: 'image', uri }] });

    expect(await mediaPicker.recoverPendingMedia()).toEqual([{ kind: 'photo', uri }]);
  });

  test.each([null, CANCELED_RESULT, { code: 'ERR_READ', message: 'Failed' }])(
    'returns no media for %j',
    async (result) => {
      getPendingResultAsync.mockResolvedValue(result);

      expect(await mediaPicker.recoverPendingMedia()).toEqual([]);
    },
  );
});

describe('pickDocument', () => {
  test.each([
    ['application/pdf', 'application/pdf'],
    [undefined, 'application/octet-stream'],
  ])('returns the original name, with the type %s as %s', async (mimeType, expectedMimeType) => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Balanço.pdf', mimeType }] });

    expect(await mediaPicker.pickDocument()).toEqual({
      uri,
      fileName: 'Balanço.pdf',
      mimeType: expectedMimeType,
    });
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await mediaPicker.pickDocument()).toBeNull();
  });
});
