import axios from 'axios';
import { WebSocket } from 'ws';
import type { UploadRequest } from '../../../src/shared/device';
import { createFakeDeviceServices, type FakeDeviceServices } from '../../support/device';
import { submitSignInForm } from '../../support/server/apiClient';
import type { ServerAddress } from '../../support/server/devServer';

const BOUNDARY = 'alcada-test-boundary';

/** Returns a fake device whose requests, uploads and socket reach `server`, and whose user is `username`. */
export function createConnectedDevice(server: ServerAddress, username: string): FakeDeviceServices {
  trustServer(server);
  const services = createFakeDeviceServices();
  services.signInBrowser.completeSignIn = (authorizationUrl) =>
    submitSignInForm(server, authorizationUrl, username);
  services.fileUploader.sendRequest = (request) =>
    postMultipart(request, services.fileStore.readBytes(request.fileUri));
  return services;
}

function trustServer({ httpsAgent }: ServerAddress): void {
  class TrustingWebSocket extends WebSocket {
    constructor(url: string) {
      super(url, { agent: httpsAgent });
    }
  }
  Object.assign(globalThis, { WebSocket: TrustingWebSocket });
  Object.assign(axios.defaults, { httpsAgent, proxy: false });
}

async function postMultipart(request: UploadRequest, fileBytes: Uint8Array) {
  const formatPartHeader = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const body = Buffer.concat([
    ...Object.entries(request.fields).map(([name, value]) =>
      Buffer.from(`${formatPartHeader(name)}\r\n\r\n${value}\r\n`),
    ),
    Buffer.from(
      `${formatPartHeader('file')}; filename="upload"\r\nContent-Type: ${request.mimeType}\r\n\r\n`,
    ),
    fileBytes,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
  const response = await axios.post<string>(request.url, body, {
    headers: { ...request.headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
    responseType: 'text',
    validateStatus: null,
  });
  return { status: response.status, body: response.data };
}
