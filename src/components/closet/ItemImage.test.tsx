import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildItem } from '../../testing/builders';
import { ItemImage } from './ItemImage';

jest.mock('../../stores/closetImages', () => ({
  useItemImageSource: () => ({ uri: 'file:///dress.webp' }),
}));

it.each([true, false])('never crops the garment when use_cutout is %s', (use_cutout) => {
  render(<ItemImage item={buildItem({ cutout_path: 'cutout.webp', use_cutout })} />);

  expect(screen.UNSAFE_getByType(Image).props.contentFit).toBe('contain');
});
