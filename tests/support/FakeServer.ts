import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorBody, SyncPage } from '../../src/shared/api';
import { COLLECTION_NAMES, type CollectionName } from '../../src/store/records/recordsState';
import { FakeWebSocket } from './FakeWebSocket';

export const FAKE_SERVER_URL = 'https://alcada.example.com';

export type RecordLists = Partial<Pick<SyncPage, CollectionName | 'deletions'>>;

interface FakeRequest {
  /** The method and the path, such as "POST /leads". */
  route: string;
  body: unknown;
  idempotencyKey: string | undefined;
}

interface FakeResponse {
  status: number;
  /** A string is sent unchanged, and any other value as JSON. */
  body: unknown;
}

type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** Answers the app's requests with scripted responses. A route without one fails like a lost connection. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly unsentChanges: RecordLists[] = [];
  private changeSequence = 0;

  constructor() {
    axios.defaults.adapter = (config) => this.handleRequest(config);
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
    this.setHandler('GET /sync', () => ({ status: 200, body: this.buildSyncPage() }));
  }

  /** The next pull delivers `recordLists`. */
  publishChanges(recordLists: RecordLists): void {
    this.unsentChanges.push(recordLists);
  }

  setHandler(route: string, handler: RouteHandler): void {
    this.handlers.set(route, handler);
  }

  setResponse(route: string, body: object): void {
    this.setHandler(route, () => ({ status: 200, body: this.assignChangeSequence(body) }));
  }

  setError(route: string, status: number, body: Partial<ErrorBody> = {}): void {
    this.setHandler(route, () => ({ status, body: { code: 'server_error', message: '', ...body } }));
  }

  listRequestBodies(route: string): unknown[] {
    return this.requests.filter((request) => request.route === route).map((request) => request.body);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const isJson = config.headers.getContentType() === 'application/json';
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: isJson ? JSON.parse(config.data) : config.data,
      idempotencyKey: config.headers['Idempotency-Key'],
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) {
      throw new AxiosError(`No handler is set for ${request.route}`, AxiosError.ERR_NETWORK);
    }
    const { status, body } = await handler(request);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, data, statusText: '', headers: {}, config };
  }

  private buildSyncPage() {
    const recordLists = this.unsentChanges.shift() ?? {};
    const collections = COLLECTION_NAMES.map((name) => [
      name,
      (recordLists[name] ?? []).map((record) => this.assignChangeSequence(record)),
    ]);
    return {
      ...Object.fromEntries(collections),
      deletions: recordLists.deletions ?? [],
      cursor: String(this.changeSequence),
      changeSequence: this.changeSequence,
      hasMore: this.unsentChanges.length > 0,
    };
  }

  private assignChangeSequence(record: object): object {
    this.changeSequence += 1;
    return { ...record, changeSequence: this.changeSequence };
  }
}
