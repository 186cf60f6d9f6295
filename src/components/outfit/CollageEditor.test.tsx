import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildItem, buildPlacement } from '../../testing/builders';
import { CollageEditor } from './CollageEditor';

jest.mock('../closet/ItemImage', () => ({ ItemImage: () => null }));
jest.mock('../common/Icon', () => ({ Icon: () => null }));

const items = [
  buildItem({ id: 'shirt', name: 'Shirt' }),
  buildItem({ id: 'jeans', name: 'Jeans' }),
];
const layout = items.map(({ id }) => buildPlacement({ item_id: id }));

function performAction(actionName: string): void {
  const shirt = screen.getByRole('button', { name: 'Arrange Shirt' });
  fireEvent(shirt, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('moves an item by a screen reader action', () => {
  const onChange = jest.fn();
  render(<CollageEditor items={items} layout={layout} onChange={onChange} />);

  performAction('Move right');

  expect(onChange.mock.lastCall[0]).toMatchObject([{ x: 0.54 }, { x: 0.5 }]);
});

it('brings the selected item forward by button', () => {
  const onChange = jest.fn();
  render(<CollageEditor items={items} layout={layout} onChange={onChange} />);

  performAction('activate');
  fireEvent.press(screen.getByRole('button', { name: 'Layer' }));
  fireEvent.press(screen.getByRole('button', { name: 'Bring forward' }));

  expect(onChange.mock.lastCall[0]).toMatchObject([{ item_id: 'jeans' }, { item_id: 'shirt' }]);
});

it('hides the toolbar when the selected item is removed', () => {
  render(<CollageEditor items={items} layout={layout} onChange={jest.fn()} />);
  performAction('activate');

  screen.rerender(<CollageEditor items={items.slice(1)} layout={layout} onChange={jest.fn()} />);

  expect(screen.queryByRole('button', { name: 'Layer' })).toBeNull();
});
