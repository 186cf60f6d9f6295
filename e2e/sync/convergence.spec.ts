import fc from 'fast-check';

import type { Replica } from '../../src/sync/replica';
import { createAccount, uploadDrawing } from '../support/api';
import { COMMANDS, EDIT_COMMANDS, generateCommands } from './commands';
import { type Device, syncDevices } from './device';
import { expect, fetchServerCloset, test } from './fixtures';

const OPTIONS = {
  seed: Number(process.env.SYNC_TEST_SEED ?? 1),
  numRuns: Number(process.env.SYNC_TEST_RUN_COUNT ?? 4),
  endOnFailure: true,
};

test.setTimeout(OPTIONS.numRuns * 30_000);

async function createItems(device: Device, photoPath: string): Promise<void> {
  for (let choice = 0; choice < 6; choice += 1) {
    EDIT_COMMANDS.createItem({ device, choice, photoPath });
  }
  await device.sync();
}

/** The server formats timestamps differently, and clamps those that are ahead of its clock. */
function listWithoutTimestamps(replica: Replica) {
  return Object.values(replica).map(({ byId }) =>
    [...byId.keys()].sort().map((id) => ({ ...byId.get(id), created_at: 0, updated_at: 0 })),
  );
}

test('two devices end equal to the server after edits, disconnects and restarts', async ({
  startDevice,
}) => {
  const commandNames = [...Object.keys(COMMANDS), 'updateItem', 'logWear', 'sync', 'sync'];

  await fc.assert(
    fc.asyncProperty(generateCommands(commandNames, 60), async (commands) => {
      const account = await createAccount();
      const photoPath = await uploadDrawing(account, 'item');
      const devices = [await startDevice(account), await startDevice(account)];
      await createItems(devices[0], photoPath);
      await devices[1].sync();

      for (const { name, deviceIndex, choice } of commands) {
        await COMMANDS[name]({ device: devices[deviceIndex], choice, photoPath });
      }
      for (const device of devices) {
        device.isConnected = true;
        device.losesNextResponse = false;
      }
      await syncDevices(...devices);

      const serverCloset = await fetchServerCloset(account);
      expect(devices.map((device) => device.outbox)).toEqual([[], []]);
      expect(devices.map((device) => device.replica)).toEqual([serverCloset, serverCloset]);
    }),
    OPTIONS,
  );
});

test('the replica predicts what the server makes of offline edits', async ({ startDevice }) => {
  await fc.assert(
    fc.asyncProperty(generateCommands(Object.keys(EDIT_COMMANDS), 25), async (commands) => {
      const account = await createAccount();
      const photoPath = await uploadDrawing(account, 'item');
      const device = await startDevice(account);
      await createItems(device, photoPath);
      for (const { name, choice } of commands) {
        COMMANDS[name]({ device, choice, photoPath });
      }
      const prediction = listWithoutTimestamps(device.replica);

      await device.sync();

      expect(listWithoutTimestamps(await fetchServerCloset(account))).toEqual(prediction);
    }),
    OPTIONS,
  );
});
