import { render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

it('dims when it becomes disabled', () => {
  render(<Touchable accessibilityLabel="Save" />);

  screen.rerender(<Touchable accessibilityLabel="Save" disabled />);

  expect(screen.getByLabelText('Save')).toHaveStyle({ opacity: 0.45 });
});

it('returns to full opacity when it becomes enabled', () => {
  render(<Touchable accessibilityLabel="Save" disabled />);

  screen.rerender(<Touchable accessibilityLabel="Save" />);

  expect(screen.getByLabelText('Save')).toHaveStyle({ opacity: 1 });
});
