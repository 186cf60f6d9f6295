import { AxiosError } from 'axios';

import { createClient } from '../../src/api/generated/client';
import type { ClosetActions } from '../../src/sync/closetActions';
import type { Replica } from '../../src/sync/replica';
import { startSyncEngine, type SyncEngine } from '../../src/sync/syncEngine';
import { createMemoryFiles } from '../../src/testing/memoryFiles';
import { createMemoryStorage } from '../../src/testing/memoryStorage';
import type { Account } from '../support/api';
import { API_URL } from '../support/environment';

type Process = { isKilled: boolean };

/** A phone that runs the app's sync engine against the test server. It syncs only when told to. */
export class Device {
  readonly rows = new Map<string, string>();
  readonly fileContents = new Map<string, Blob>();
  readonly files = createMemoryFiles(this.fileContents, (url) => this.download(url));
  clockOffsetMs = 0;
  isConnected = true;
  /** The server handles the next request, but its response never arrives. */
  losesNextResponse = false;
  /** A step is a request, a response or the write of one storage row. */
  stepsUntilKill = Infinity;
  engine!: SyncEngine;
  private account!: Account;
  private process: Process = { isKilled: false };

  get actions(): ClosetActions {
    return this.engine.actions;
  }

  get replica(): Replica {
    return this.engine.store.getState().replica;
  }

  get outbox() {
    return this.engine.store.getState().outbox;
  }

  get isKilled(): boolean {
    return this.process.isKilled;
  }

  getItem(id: string) {
    return this.replica.items.byId.get(id);
  }

  sync(): Promise<void> {
    return this.engine.sync();
  }

  /** Kills the running app, with no chance to save, and starts it with `account` signed in. */
  async restart(account = this.account): Promise<void> {
    await this.kill();
    const process = { isKilled: false };
    this.process = process;
    this.account = account;
    this.stepsUntilKill = Infinity;
    this.engine = await startSyncEngine({
      userId: account.profile.id,
      client: this.createApiClient(process),
      storage: createMemoryStorage(this.rows, () => this.takeStep(process)),
      files: this.files,
      getMediaUrl: (relativeUrl) => API_URL + relativeUrl,
      clock: { getTime: () => Date.now() + this.clockOffsetMs, schedule: () => () => {} },
    });
  }

  async kill(): Promise<void> {
    this.process.isKilled = true;
    await this.engine?.stop();
  }

  private takeStep(process: Process): void {
    process.isKilled ||= this.stepsUntilKill === 0;
    if (process.isKilled) {
      throw new Error('The process was killed');
    }
    this.stepsUntilKill -= 1;
  }

  private createApiClient(process: Process) {
    const client = createClient({ baseURL: API_URL, auth: () => this.account.token });
    client.instance.interceptors.request.use((request) => {
      this.takeStep(process);
      this.requireConnection();
      return request;
    });
    client.instance.interceptors.response.use((response) => {
      this.takeStep(process);
      if (this.losesNextResponse) {
        this.losesNextResponse = false;
        throw new AxiosError('The response was lost', AxiosError.ERR_NETWORK);
      }
      return response;
    });
    return client;
  }

  private requireConnection(): void {
    if (!this.isConnected) {
      throw new AxiosError('The device is disconnected', AxiosError.ERR_NETWORK);
    }
  }

  private async download(url: string): Promise<Blob> {
    this.requireConnection();
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return response.blob();
  }
}

/** Syncs in the given order, then once more, so that each device has the others' edits. */
export async function syncDevices(...devices: Device[]): Promise<void> {
  for (const device of [...devices, ...devices.slice(0, -1)]) {
    await device.sync();
  }
}
