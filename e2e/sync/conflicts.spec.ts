import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { createItem } from '../support/closetApi';
import { type Device, syncDevices } from './device';
import { expect, test } from './fixtures';

for (const firstDevice of ['phone', 'tablet']) {
  const syncInOrder = (phone: Device, tablet: Device) =>
    firstDevice === 'phone' ? syncDevices(phone, tablet) : syncDevices(tablet, phone);

  test.describe(`when the ${firstDevice} syncs first`, () => {
    test('edits to different fields both survive', async ({ phone, tablet, shirtId }) => {
      phone.actions.updateItem(shirtId, { name: 'Oxford shirt' });
      tablet.actions.updateItem(shirtId, { warmth: 2 });

      await syncInOrder(phone, tablet);

      expect(phone.getItem(shirtId)).toMatchObject({ name: 'Oxford shirt', warmth: 2 });
      expect(tablet.replica).toEqual(phone.replica);
    });

    test('the later edit to one field wins', async ({ phone, tablet, shirtId }) => {
      phone.clockOffsetMs = -MINUTE_MS;
      phone.actions.updateItem(shirtId, { name: 'Earlier' });
      tablet.actions.updateItem(shirtId, { name: 'Later' });

      await syncInOrder(phone, tablet);

      expect([phone.getItem(shirtId)?.name, tablet.getItem(shirtId)?.name]).toEqual([
        'Later',
        'Later',
      ]);
    });

    test('a deletion beats a later edit', async ({ phone, tablet, shirtId }) => {
      phone.actions.deleteItem(shirtId);
      tablet.actions.updateItem(shirtId, { name: 'Edited' });

      await syncInOrder(phone, tablet);

      expect([phone.replica.items.list, tablet.replica.items.list]).toEqual([[], []]);
      expect(tablet.outbox).toEqual([]);
    });
  });
}

test('two wears logged offline count twice', async ({ phone, tablet, shirtId }) => {
  for (const device of [phone, tablet]) {
    device.isConnected = false;
    device.actions.logWear({ worn_on: '2026-05-01', item_ids: [shirtId] });
    await device.sync();
    device.isConnected = true;
  }

  await syncDevices(phone, tablet);

  expect([phone.getItem(shirtId)?.wear_count, tablet.getItem(shirtId)?.wear_count]).toEqual([2, 2]);
});

test('a wear is saved without the item deleted elsewhere', async ({
  account,
  phone,
  tablet,
  shirtId,
}) => {
  const jeansId = await createItem(account, { category: 'bottom' });
  await tablet.sync();
  phone.actions.deleteItem(shirtId);
  tablet.actions.logWear({ worn_on: '2026-05-01', item_ids: [shirtId, jeansId] });

  await syncDevices(phone, tablet);

  expect(phone.replica.wearLogs.list).toMatchObject([{ item_ids: [jeansId] }]);
});

test('a clock a day ahead does not block a later edit', async ({ phone, tablet, shirtId }) => {
  phone.clockOffsetMs = DAY_MS;
  phone.actions.updateItem(shirtId, { name: 'From the future' });
  await phone.sync();
  tablet.actions.updateItem(shirtId, { name: 'Later' });

  await syncDevices(tablet, phone);

  expect(phone.getItem(shirtId)?.name).toBe('Later');
});

test('a replay from a clock a day ahead loses to a later edit', async ({
  phone,
  tablet,
  shirtId,
}) => {
  phone.clockOffsetMs = DAY_MS;
  phone.actions.updateItem(shirtId, { name: 'From the future' });
  phone.losesNextResponse = true;
  await phone.sync();
  await tablet.sync();
  tablet.actions.updateItem(shirtId, { name: 'Later' });

  await syncDevices(tablet, phone);

  expect(phone.getItem(shirtId)?.name).toBe('Later');
});

test('a clock a day behind can still edit', async ({ phone, tablet, shirtId }) => {
  phone.clockOffsetMs = -DAY_MS;
  phone.actions.updateItem(shirtId, { name: 'From the past' });

  await syncDevices(phone, tablet);

  expect(tablet.getItem(shirtId)?.name).toBe('From the past');
});
