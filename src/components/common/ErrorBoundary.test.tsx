import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const RENDER_ERROR = new Error('Rendering failed');

function ThrowingScreen(): never {
  throw RENDER_ERROR;
}

function renderThrowingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const onError = jest.fn();
  render(
    <ErrorBoundary onError={onError}>
      <ThrowingScreen />
    </ErrorBoundary>,
  );
  return onError;
}

it('reports the error', () => {
  expect(renderThrowingScreen()).toHaveBeenCalledWith(RENDER_ERROR);
});

it('restarts the app on Restart', () => {
  renderThrowingScreen();

  fireEvent.press(screen.getByText('Restart'));

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
