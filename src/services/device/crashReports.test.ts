import * as Sentry from '@sentry/react-native';

import { startCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const initializeSentry = Sentry.init as jest.Mock;

beforeEach(() => initializeSentry.mockClear());

it('does not start Sentry without a DSN', () => {
  startCrashReports(undefined);

  expect(initializeSentry).not.toHaveBeenCalled();
});

it('removes the user and the request from an event', () => {
  startCrashReports('https://key@sentry.example.com/1');
  const [{ beforeSend }] = initializeSentry.mock.lastCall;

  const event = beforeSend({ message: 'Crash', user: { id: '1' }, request: { url: '/weather' } });

  expect(event).toEqual({ message: 'Crash' });
});
