import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { type Fitting, getFitting, listFittings } from '../../api/generated';
import { client } from '../../api/generated/client.gen';
import { useFitting, useFittingHistory } from '../../queries/fittings';
import { queryClient } from '../../queries/queryClient';
import { startSession } from '../../stores/sessionStore';
import { buildProfile } from '../../testing/builders';
import { FittingStatusUpdates } from './FittingStatusUpdates';

jest.mock('../../api/generated', () => ({ getFitting: jest.fn(), listFittings: jest.fn() }));

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: () => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

const requestFitting = jest.mocked(getFitting) as jest.Mock;
const requestHistory = jest.mocked(listFittings) as jest.Mock;
let sockets: FakeWebSocket[];

function setServerStatus(status: Fitting['status']) {
  const fitting = { id: 'fitting', status, error: null };
  requestFitting.mockResolvedValue({ data: fitting });
  requestHistory.mockResolvedValue({ data: { items: [fitting], next_cursor: null } });
}

async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // React Query notifies its observers in a timer of its own.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

async function receiveEvent() {
  act(() => sockets.at(-1)!.onmessage!());
  await advanceTime(1);
}

function FittingStatus() {
  const fittings = useFittingHistory().data?.items ?? [];
  const fitting = useFitting('fitting').data;
  return (
    <>
      <Text testID="status">{fitting?.error ?? fitting?.status}</Text>
      <FittingStatusUpdates fittings={fittings} />
    </>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  queryClient.clear();
  sockets = [];
  globalThis.WebSocket = FakeWebSocket as unknown as typeof WebSocket;
  client.setConfig({ baseURL: 'https://api.example' });
  startSession({ token: 'secret', profile: buildProfile() });
  setServerStatus('pending');
  render(
    <QueryClientProvider client={queryClient}>
      <FittingStatus />
    </QueryClientProvider>,
  );
  await advanceTime(1);
});

it('connects without a token in the URL', () => {
  expect(sockets.map(({ url }) => url)).toEqual(['wss://api.example/events']);
});

it('sends the token as the first message', () => {
  sockets[0]!.onopen!();

  expect(sockets[0]!.send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('shows the result as soon as an event arrives', async () => {
  setServerStatus('done');

  await receiveEvent();

  expect(screen.getByTestId('status')).toHaveTextContent('done');
});

it('does not poll every 3 seconds while the socket is connected', async () => {
  await receiveEvent();
  requestFitting.mockClear();

  await advanceTime(10_000);

  expect(requestFitting).not.toHaveBeenCalled();
});

it('polls within 3 seconds after the socket drops', async () => {
  await receiveEvent();
  act(() => sockets[0]!.onclose!());
  setServerStatus('done');

  await advanceTime(3_000);

  expect(screen.getByTestId('status')).toHaveTextContent('done');
});

it('reconnects after the socket drops', async () => {
  act(() => sockets[0]!.onclose!());

  await advanceTime(1_000);

  expect(sockets).toHaveLength(2);
});

it('closes the socket once nothing is pending', async () => {
  setServerStatus('done');

  await receiveEvent();

  expect(sockets[0]!.close).toHaveBeenCalled();
});

it('shows a result that arrives with the history first', async () => {
  setServerStatus('done');

  await act(() => queryClient.refetchQueries({ queryKey: ['fittings', 'history'] }));
  await advanceTime(1);

  expect(screen.getByTestId('status')).toHaveTextContent('done');
});

describe('when the server cannot be reached', () => {
  beforeEach(() => {
    requestFitting.mockRejectedValue(new Error('Network Error'));
  });

  it('is still pending at 59 seconds', async () => {
    await advanceTime(59_000);

    expect(screen.getByTestId('status')).toHaveTextContent('pending');
  });

  it('times out after the last fetch at 60 seconds', async () => {
    await advanceTime(62_000);

    expect(screen.getByTestId('status')).toHaveTextContent('timeout');
  });

  it('replaces the timeout with a result that the server has', async () => {
    await advanceTime(62_000);
    setServerStatus('done');

    await act(() => queryClient.refetchQueries());
    await advanceTime(1);

    expect(screen.getByTestId('status')).toHaveTextContent('done');
  });
});
