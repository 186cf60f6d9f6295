import { createStubAdapter, type StubReply } from '../testing/stubAdapter';
import { configureApiClient } from './client';
import { getProfile } from './generated';
import { client } from './generated/client.gen';

const RENEWAL = { status: 200, headers: { 'x-session-token': 'renewed-token' } };

/** Sends one request under 'first-token'. The session has `tokenAtReply` when `reply` arrives. */
async function sendRequest(reply: StubReply, tokenAtReply = 'first-token') {
  let token = 'first-token';
  const handlers = { getToken: () => token, onTokenRenewed: jest.fn(), onTokenRejected: jest.fn() };
  const detachHandlers = configureApiClient('https://api.example.com', handlers);
  client.setConfig({
    adapter: createStubAdapter(() => {
      token = tokenAtReply;
      return reply;
    }),
  });
  await Promise.allSettled([getProfile()]);
  detachHandlers();
  return handlers;
}

it('takes a renewed token from a response', async () => {
  const { onTokenRenewed } = await sendRequest(RENEWAL);

  expect(onTokenRenewed).toHaveBeenCalledWith('renewed-token');
});

it('reports a rejected token', async () => {
  const { onTokenRejected } = await sendRequest({ status: 401 });

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

it.each([undefined, 403, 503])('keeps the session after status %s', async (status) => {
  const { onTokenRejected } = await sendRequest({ status });

  expect(onTokenRejected).not.toHaveBeenCalled();
});

it('ignores a renewal that arrives after another user has signed in', async () => {
  const { onTokenRenewed } = await sendRequest(RENEWAL, 'second-token');

  expect(onTokenRenewed).not.toHaveBeenCalled();
});

it('ignores a 401 that arrives after another user has signed in', async () => {
  const { onTokenRejected } = await sendRequest({ status: 401 }, 'second-token');

  expect(onTokenRejected).not.toHaveBeenCalled();
});
