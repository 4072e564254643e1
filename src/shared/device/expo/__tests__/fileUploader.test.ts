import type { UploadOptions } from 'expo-file-system';
import type { UploadRequest } from '../../contracts/network';
import { fileUploader } from '../fileUploader';

const mockUpload = jest.fn();

jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 'multipart' },
  File: jest.fn(() => ({ upload: mockUpload })),
}));

function buildRequest(): UploadRequest {
  return {
    url: 'https://server.test/media',
    headers: { Authorization: 'Bearer token' },
    fields: { kind: 'photo' },
    fileUri: 'file:///documents/photo.jpg',
    mimeType: 'image/jpeg',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

test('sends a cancellable multipart request in a foreground session', async () => {
  mockUpload.mockResolvedValue({ status: 201, body: '{}' });
  const request = buildRequest();

  await fileUploader.uploadFile(request);

  expect(mockUpload).toHaveBeenLastCalledWith(request.url, {
    uploadType: 'multipart',
    fieldName: 'file',
    mimeType: 'image/jpeg',
    parameters: request.fields,
    headers: request.headers,
    sessionType: 'foreground',
    signal: request.signal,
    onProgress: expect.any(Function),
  });
});

test.each([
  [201, '{"id":"1"}'],
  [413, 'Content Too Large'],
  [422, '{"code":"unsupported_file_type"}'],
  [502, '<html>Bad Gateway</html>'],
])('resolves with status %i and its unparsed body', async (status, body) => {
  mockUpload.mockResolvedValue({ status, body, headers: {} });

  expect(await fileUploader.uploadFile(buildRequest())).toEqual({ status, body });
});

test('reports progress in bytes', async () => {
  mockUpload.mockImplementation(async (_url: string, options: UploadOptions) => {
    options.onProgress?.({ bytesSent: 40, totalBytes: 100 });
    return { status: 201, body: '{}' };
  });
  const request = buildRequest();

  await fileUploader.uploadFile(request);

  expect(request.onProgress).toHaveBeenCalledWith(40, 100);
});

test.each(['The network connection was lost.', 'The operation was aborted.'])(
  'rejects with "%s"',
  async (message) => {
    mockUpload.mockRejectedValue(new Error(message));

    await expect(fileUploader.uploadFile(buildRequest())).rejects.toThrow(message);
  },
);
