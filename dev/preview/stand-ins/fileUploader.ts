import axios from 'axios';
import type { FileUploader } from '../../../src/shared/device';
import { loadBlob } from './fileStore';

export const fileUploader: FileUploader = {
  async uploadFile({ url, headers, fields, fileUri, mimeType, signal, onProgress }) {
    const blob = await loadBlob({ uri: fileUri });
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    // A phone sends the storage name as the part's file name.
    form.append('file', new Blob([blob], { type: mimeType }), new URL(fileUri).pathname);

    const response = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total }) => onProgress(loaded, total ?? blob.size),
    });
    return { status: response.status, body: response.data };
  },
};
