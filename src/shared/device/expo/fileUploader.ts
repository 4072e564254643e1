import { File, UploadType } from 'expo-file-system';
import type { FileUploader } from '../contracts/network';

export const fileUploader: FileUploader = {
  async uploadFile(request) {
    const { status, body } = await new File(request.fileUri).upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: request.mimeType,
      parameters: request.fields,
      headers: request.headers,
      // An iOS background session waits while offline and loses its result when the app restarts.
      sessionType: 'foreground',
      signal: request.signal,
      onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent, totalBytes),
    });
    return { status, body };
  },
};
