import { randomUUID } from 'node:crypto';

import { callApi, createAccount } from '../support/api';
import { createItem, createOutfit } from '../support/closetApi';
import { answerDialog, fillField, getControl, pressButton } from '../support/controls';
import { addBodyPhoto, createFitting } from '../support/fittingSteps';
import { expect, openApp, test } from '../support/fixtures';
import { holdRequests, setOffline } from '../support/network';
import { createPost, reportPost } from '../support/postsApi';
import { setFittingMode } from '../support/serverSwitches';

const PAGE_SIZE = 20;

// All tests share one feed, so each caption is unique.
const createCaption = (): string => `Look ${randomUUID().slice(0, 8)}`;

test('a posted outfit leads the feed, with its caption as plain text', async ({
  page,
  account,
}) => {
  const caption = `<b>${createCaption()}</b>`;
  await createOutfit(account, [
    await createItem(account),
    await createItem(account, { category: 'bottom' }),
  ]);
  await openApp(page, account, '/feed');

  await pressButton(page, 'New post');
  await pressButton(page, /^Weekend/);
  await fillField(page, 'Caption', caption);
  await pressButton(page, 'Post');

  await expect(page.getByRole('button', { name: caption })).toBeVisible();
});

test('posting a try-on asks for confirmation first', async ({ page, account }) => {
  const caption = createCaption();
  await addBodyPhoto(account);
  await setFittingMode('succeed');
  await createFitting(account, [await createItem(account)]);
  await openApp(page, account, '/try-on');
  await pressButton(page, /^Blue shirt, /);
  await pressButton(page, /^Post/);
  await fillField(page, 'Caption', caption);

  const dialogText = answerDialog(page, 'accept');
  await pressButton(page, 'Post');

  expect(await dialogText).toContain('This try-on shows you');
  await expect(page.getByRole('button', { name: caption })).toBeVisible();
});

test('a like shows before the server answers, and rolls back on failure', async ({
  page,
  account,
}) => {
  await openApp(page, account, `/posts/${await createPost(createCaption())}`);
  await page.route('**/like', (route) => route.abort());
  const releaseLike = await holdRequests(page, '**/like');

  await page.getByRole('checkbox', { name: 'Like, 0 likes' }).last().click();
  await expect(page.getByRole('checkbox', { name: 'Like, 1 like' }).last()).toBeChecked();
  releaseLike();

  await expect(page.getByRole('checkbox', { name: 'Like, 0 likes' }).last()).not.toBeChecked();
});

test('a saved post appears under Saved in Profile', async ({ page, account }) => {
  const caption = createCaption();
  await openApp(page, account, `/posts/${await createPost(caption)}`);
  await expect(page.getByText(/^Posted/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Save' }).last().click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Profile');
  await page.getByRole('radio', { name: 'Saved' }).click();

  await expect(page.getByRole('button', { name: caption })).toBeVisible();
});

test('a style chip filters the feed', async ({ page, account }) => {
  const [partyCaption, workCaption] = [createCaption(), createCaption()];
  await createPost(partyCaption, { styleTags: ['party'] });
  await createPost(workCaption, { styleTags: ['work'] });
  await openApp(page, account, '/feed');

  await page.getByRole('radio', { name: 'Party' }).click();

  await expect(page.getByRole('button', { name: workCaption })).toBeHidden();
  await expect(page.getByRole('button', { name: partyCaption })).toBeVisible();
});

test('scrolling loads the posts beyond the first page', async ({ page, account }) => {
  const styleTag = randomUUID().slice(0, 8);
  const options = { author: await createAccount(), styleTags: [styleTag] };
  await createPost('Oldest', options);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createPost('Newer', options)));
  await openApp(page, account, `/feed?styleTag=${styleTag}`);
  await getControl(page, 'button', 'Newer').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(getControl(page, 'button', 'Oldest')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('acceptance check 10: the fifth report moves a post from the feed to Moderation', async ({
  page,
  account,
}) => {
  const caption = createCaption();
  await reportPost(await createPost(caption), 4);
  await openApp(page, account, '/feed');

  await expect(getControl(page, 'button', caption)).toBeVisible();
  await getControl(page, 'button', 'Report or hide').first().click();
  await pressButton(page, 'Report');
  await pressButton(page, 'Spam');
  await expect(page.getByText('You won’t see that post again')).toBeVisible();
  await expect(page.getByText(caption)).toBeHidden();

  const moderator = await createAccount({ is_moderator: true });
  expect(JSON.stringify(await callApi('GET', '/posts', { account: moderator }))).not.toContain(
    caption,
  );
  await openApp(page, moderator, '/profile');
  await pressButton(page, 'Moderation');
  await expect(page.getByText(caption)).toBeVisible();
});

test('a moderator restores a hidden post', async ({ page }) => {
  const postId = await createPost(createCaption());
  await reportPost(postId, 5);
  const moderator = await createAccount({ is_moderator: true });
  await openApp(page, moderator, '/profile');
  await pressButton(page, 'Moderation');

  await page.getByRole('button', { name: 'Restore' }).first().click();

  await expect(page.getByText('Post restored')).toBeVisible();
  expect((await callApi('GET', `/posts/${postId}`, { account: moderator })).status).toBe('visible');
});

test('the author of a hidden post sees "Under review"', async ({ page, account }) => {
  await reportPost(await createPost(createCaption(), { author: account }), 5);

  await openApp(page, account, '/profile');

  await expect(page.getByText('Under review')).toBeVisible();
});

test('an own post can be deleted', async ({ page, account }) => {
  const caption = createCaption();
  await createPost(caption, { author: account });
  await openApp(page, account, '/profile');
  await pressButton(page, caption);

  void answerDialog(page, 'accept');
  await pressButton(page, 'Delete post');

  await expect(page.getByText('You haven’t posted yet')).toBeVisible();
});

test('hiding a person removes their other posts from the feed', async ({ page, account }) => {
  const [openedCaption, otherCaption] = [createCaption(), createCaption()];
  const author = await createAccount();
  await createPost(openedCaption, { author });
  await createPost(otherCaption, { author });
  await openApp(page, account, '/feed');

  await pressButton(page, openedCaption);
  await pressButton(page, 'Report or hide');
  await pressButton(page, 'Hide posts from this person');

  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(page.getByText(otherCaption)).toBeHidden();
});

test('Settings clears the hidden people', async ({ page, account }) => {
  await callApi('POST', `/posts/${await createPost(createCaption())}/block-author`, { account });
  await openApp(page, account, '/settings');

  void answerDialog(page, 'accept');
  await pressButton(page, 'Hidden people, 1');

  await expect(page.getByText('None')).toBeVisible();
});

test('offline, the feed says that it needs a connection', async ({ page, account }) => {
  await openApp(page, account, '/feed');

  await setOffline(page, true);

  await expect(page.getByText('The feed needs a connection')).toBeVisible();
});
