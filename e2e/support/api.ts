import { memoize } from 'es-toolkit';

import logins from '../../dev/demo/logins.json';
import type { MediaPurpose, Profile } from '../../src/api/generated';
import { API_URL } from './environment';
import { renderPhoto } from './photos';

export type Account = { email: string; password: string; token: string; profile: Profile };
export type AccountOptions = { is_onboarded?: boolean; is_moderator?: boolean; has_city?: boolean };

/** Sends a request to the test server and returns its JSON body. Throws on an error status. */
export async function callApi<Result = any>(
  method: string,
  path: string,
  { account, body }: { account?: Pick<Account, 'token'>; body?: object } = {},
): Promise<Result> {
  const isForm = body instanceof FormData;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(account && { Authorization: `Bearer ${account.token}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Result);
}

export function createAccount(options: AccountOptions = {}): Promise<Account> {
  const body = { is_onboarded: true, has_city: true, ...options };
  return callApi('POST', '/dev/users', { body });
}

/** Signs in to an account of the demo data, which the server has when DEV_SEED=1. */
export async function getDemoAccount(email = logins.emails.demo): Promise<Account> {
  const credentials = { email, password: logins.password };
  return { ...credentials, ...(await callApi('POST', '/auth/sign-in', { body: credentials })) };
}

const renderCachedPhoto = memoize(renderPhoto);

/** Uploads a demo drawing and returns its media path. */
export async function uploadDrawing(
  account: Account,
  purpose: MediaPurpose,
  drawing?: string,
): Promise<string> {
  const { buffer, name, mimeType } = await renderCachedPhoto(drawing);
  const body = new FormData();
  body.append('purpose', purpose);
  body.append('file', new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
  return (await callApi('POST', '/media', { account, body })).path;
}

/** Returns the code and link token of the newest mail to `email`. */
export async function readLatestMail(email: string): Promise<{ code: string; token: string }> {
  const mails = await callApi('GET', `/dev/mails?email=${encodeURIComponent(email)}`);
  return mails[mails.length - 1];
}
