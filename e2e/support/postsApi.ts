import { type Account, callApi, createAccount, uploadDrawing } from './api';

/** Publishes a post, by a new account unless `author` is given, and returns its ID. */
export async function createPost(
  caption: string,
  { author, styleTags = [] }: { author?: Account; styleTags?: string[] } = {},
): Promise<string> {
  const account = author ?? (await createAccount());
  const body = { image_path: await uploadDrawing(account, 'post'), caption, style_tags: styleTags };
  return (await callApi('POST', '/posts', { account, body })).id;
}

/** Reports the post as spam from `reportCount` new accounts. */
export async function reportPost(postId: string, reportCount: number): Promise<void> {
  for (let index = 0; index < reportCount; index += 1) {
    const account = await createAccount();
    await callApi('POST', `/posts/${postId}/reports`, { account, body: { reason: 'spam' } });
  }
}
