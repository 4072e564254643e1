import type { SessionProfile } from '../../../src/shared/api';
import {
  connectivityChanged,
  loadStore,
  selectIsSignedIn,
  type AppStore,
  type Change,
  type RootState,
} from '../../../src/store';
import { forceSync, saveChanges, startSession, syncRecords } from '../../../src/sync';
import { uploadFiles } from '../../../src/sync/uploadFiles';
import type { FakeDeviceServices } from '../../support/device';
import { createApiClient } from '../../support/server/apiClient';
import type { ServerAddress } from '../../support/server/devServer';
import { createConnectedDevice } from './connectedDevice';

export interface PhoneSession {
  server: ServerAddress;
  username: string;
  token: string;
  profile: SessionProfile;
}

export async function createPhoneSession(server: ServerAddress, username: string): Promise<PhoneSession> {
  const client = await createApiClient(server, username);
  const token = String(client.defaults.headers.Authorization).replace('Bearer ', '');
  return { server, username, token, profile: (await client.post('/auth/session')).data };
}

/** The real store and sync engine on a fake device, without screens or timers. */
export class SimulatedPhone {
  private constructor(
    private readonly session: PhoneSession,
    public services: FakeDeviceServices,
    public store: AppStore,
  ) {}

  static async signIn(session: PhoneSession): Promise<SimulatedPhone> {
    const services = createConnectedDevice(session.server, session.username);
    const phone = new SimulatedPhone(session, services, await loadStore(services, session.server.url));
    await phone.syncAll();
    return phone;
  }

  get state(): RootState {
    return this.store.getState();
  }

  saveChanges(...changes: Change[]): Promise<void> {
    return this.store.dispatch(saveChanges(changes));
  }

  setOnline(isOnline: boolean): void {
    this.store.dispatch(connectivityChanged(isOnline));
  }

  /** Goes online, signs in if needed, gives every entry an attempt, and pulls. */
  async syncAll(): Promise<void> {
    this.setOnline(true);
    if (!selectIsSignedIn(this.state)) {
      await this.store.dispatch(startSession(this.session.token, this.session.profile));
    }
    await this.store.dispatch(forceSync());
    await this.store.dispatch(uploadFiles());
    await this.store.dispatch(syncRecords());
  }

  /** Kills the app and starts it offline. Only storage survives, and requests in flight may still arrive. */
  async restartApp(): Promise<void> {
    const services = createConnectedDevice(this.session.server, this.session.username);
    copyStorage(this.services, services);
    this.setOnline(false);
    services.networkMonitor.setOnline(false);
    this.services = services;
    this.store = await loadStore(services, this.session.server.url);
  }
}

/** Returns what a new phone would download. */
export async function fetchServerRecords(session: PhoneSession) {
  return (await SimulatedPhone.signIn(session)).state.records.collections;
}

function copyStorage(source: FakeDeviceServices, target: FakeDeviceServices): void {
  target.tokenStore.token = source.tokenStore.token;
  source.keyValueStore.items.forEach((value, key) => target.keyValueStore.items.set(key, value));
  source.recordStore.rows.forEach((row, key) => target.recordStore.rows.set(key, row));
  for (const storageName of source.fileStore.listStorageNames()) {
    const uri = source.fileStore.getUri(storageName);
    target.fileStore.writeBytes(uri, source.fileStore.readBytes(uri));
  }
}
