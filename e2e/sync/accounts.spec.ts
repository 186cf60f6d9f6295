import { deleteStoredCloset } from '../../src/sync/syncEngine';
import { createMemoryStorage } from '../../src/testing/memoryStorage';
import { type Account, callApi, createAccount } from '../support/api';
import { expect, fetchServerItem, test } from './fixtures';

async function signIn(account: Account): Promise<Account> {
  const body = { email: account.email, password: account.password };
  return { ...account, ...(await callApi('POST', '/auth/sign-in', { body })) };
}

test('edits made under an expired session are sent after the next sign-in', async ({
  account,
  phone,
  shirtId,
}) => {
  phone.actions.updateItem(shirtId, { name: 'Unsent' });
  await callApi('POST', '/dev/sessions/expire', { body: { email: account.email } });
  await phone.sync();
  expect(phone.outbox).toMatchObject([{ status: 'pending' }]);

  const renewedAccount = await signIn(account);
  await phone.restart(renewedAccount);
  await phone.sync();

  expect((await fetchServerItem(renewedAccount, shirtId))?.name).toBe('Unsent');
});

test("another user on the phone gets none of the first user's closet or edits", async ({
  phone,
  shirtId,
}) => {
  phone.actions.updateItem(shirtId, { name: 'Unsent' });
  await phone.actions.persistEdits();

  await phone.restart(await createAccount());

  expect(phone.replica.items.list).toEqual([]);
  expect(phone.outbox).toEqual([]);
  expect(phone.engine.store.getState().thumbnailFileNames.size).toBe(0);
});

test("unsent edits outlast another user's sign-in", async ({ account, phone, shirtId }) => {
  phone.actions.updateItem(shirtId, { name: 'Unsent' });
  await phone.actions.persistEdits();
  await phone.restart(await createAccount());
  await phone.sync();

  await phone.restart(account);
  await phone.sync();

  expect((await fetchServerItem(account, shirtId))?.name).toBe('Unsent');
});

test('sign-out leaves no record or image on the phone', async ({ account, phone }) => {
  await phone.engine.updateThumbnails();
  await phone.engine.stop();

  await deleteStoredCloset({
    userId: account.profile.id,
    storage: createMemoryStorage(phone.rows),
    files: phone.files,
  });

  expect([phone.rows.size, phone.fileContents.size]).toEqual([0, 0]);
});
