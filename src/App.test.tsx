import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { endSession } from './stores/sessionStore';
import { launchApp, pressControl, storeUserData } from './testing/appHarness';
import { buildClosetItems, buildOutfit } from './testing/builders';

const items = buildClosetItems();
const outfit = buildOutfit({ name: 'Weekend', item_ids: [items[0].id, items[3].id] });

beforeEach(async () => {
  jest.useFakeTimers();
  await storeUserData({ items, outfits: [outfit] });
});

it('suggests an outfit from the cache while no request is answered', async () => {
  await launchApp();

  expect(screen.getByLabelText('Wear this')).toBeOnTheScreen();
});

it.each([
  ['Closet', 'top 1'],
  ['Outfits', 'Weekend, 2 items'],
  ['Try-On', 'Choose clothes'],
  ['Feed', 'New post'],
])('shows the %s tab', async (tab, expectedLabel) => {
  await launchApp();

  await pressControl(tab);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('opens the link that launched it, with the tabs beneath', async () => {
  getLinkingURL.mockReturnValueOnce(`wearcast://outfits/${outfit.id}`);
  await launchApp();
  expect(screen.getByText('Weekend')).toBeOnTheScreen();

  await pressControl('Back');

  expect(screen.getByLabelText('Another')).toBeOnTheScreen();
});

it('verifies the mailed link that launched it', async () => {
  await AsyncStorage.clear();
  endSession();
  getLinkingURL.mockReturnValueOnce('wearcast://sign-in?token=abc');

  await launchApp();

  expect(screen.getByText('Signing you in…')).toBeOnTheScreen();
});
