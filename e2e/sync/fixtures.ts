import type { SyncResponse } from '../../src/api/generated';
import { MINUTE_MS } from '../../src/domain/dates';
import { buildReplica, EMPTY_REPLICA, type Replica } from '../../src/sync/replica';
import { applyChanges, EMPTY_SNAPSHOT } from '../../src/sync/snapshot';
import { type Account, callApi } from '../support/api';
import { createItem } from '../support/closetApi';
import { expect, test as base } from '../support/fixtures';
import { Device } from './device';

export { expect };

type Fixtures = {
  /** Starts a device with `account` signed in, after its first sync. */
  startDevice: (account: Account) => Promise<Device>;
  /** An item named "Blue shirt" that was last edited an hour ago. */
  shirtId: string;
  phone: Device;
  tablet: Device;
};

export const test = base.extend<Fixtures>({
  startDevice: async ({ resetServer: _ }, use) => {
    const devices: Device[] = [];
    await use(async (account) => {
      const device = new Device();
      devices.push(device);
      await device.restart(account);
      await device.sync();
      return device;
    });
    await Promise.all(devices.map((device) => device.kill()));
  },
  shirtId: async ({ account }, use) => {
    const timestamp = new Date(Date.now() - 60 * MINUTE_MS).toISOString();
    await use(await createItem(account, { created_at: timestamp, updated_at: timestamp }));
  },
  // Both depend on `shirtId` so that the item exists before their first sync.
  phone: async ({ account, shirtId: _, startDevice }, use) => use(await startDevice(account)),
  tablet: async ({ account, shirtId: _, startDevice }, use) => use(await startDevice(account)),
});

/** Returns the server's closet in the shape of a replica. */
export async function fetchServerCloset(account: Account): Promise<Replica> {
  const changes = await callApi<SyncResponse>('GET', '/sync', { account });
  return buildReplica(applyChanges(EMPTY_SNAPSHOT, changes), [], EMPTY_REPLICA);
}

export async function fetchServerItem(account: Account, id: string) {
  return (await fetchServerCloset(account)).items.byId.get(id);
}
