import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from './Sheet';

function buildSheet(isVisible) {
  return (
    <Sheet title="Title" isVisible={isVisible} onClose={() => {}}>
      <Text>Content</Text>
    </Sheet>
  );
}

it('removes its modal although BottomSheet never reports the end of the close', () => {
  jest.useFakeTimers();
  render(buildSheet(true));

  screen.rerender(buildSheet(false));
  expect(screen.getByText('Content')).toBeOnTheScreen();
  act(() => jest.runAllTimers());

  expect(screen.queryByText('Content')).toBeNull();
});
