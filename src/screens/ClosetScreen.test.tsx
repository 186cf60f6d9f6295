import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ItemImage } from '../components/closet/ItemImage';
import { ItemPickerSheet } from '../components/closet/ItemPickerSheet';
import { ServicesContext } from '../services/ServicesContext';
import { SyncEngineContext } from '../stores/closetContext';
import { ImportQueueContext } from '../stores/importHooks';
import { createImportStore } from '../stores/importState';
import { startSession } from '../stores/sessionStore';
import { buildItem, buildOutfit, buildProfile } from '../testing/builders';
import { startTestEngine } from '../testing/syncEngineHarness';
import { ClosetScreen } from './ClosetScreen';

jest.mock('../components/closet/ItemImage', () => ({ ItemImage: jest.fn(() => null) }));

const requestConfirmation = jest.fn();
const services = { haptics: { playSelection() {} }, dialogs: { requestConfirmation } };

async function renderWithCloset(records, element = <ClosetScreen navigation={{}} />) {
  const engine = await startTestEngine(records);
  startSession({ token: 'token', profile: buildProfile() });
  render(
    <ServicesContext value={services}>
      <SyncEngineContext value={engine}>
        <ImportQueueContext value={{ store: createImportStore([]) }}>
          <NavigationContainer>{element}</NavigationContainer>
        </ImportQueueContext>
      </SyncEngineContext>
    </ServicesContext>,
  );
  await act(async () => {});
  return engine;
}

async function pressControl(name) {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

async function searchCloset(query) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search your closet'), query));
}

const shirt = buildItem({ name: 'Shirt', style_tags: ['work'] });
const jeans = buildItem({ name: 'Jeans', category: 'bottom', style_tags: ['casual'] });
const boots = buildItem({ name: 'Boots', category: 'shoes', style_tags: ['casual'] });
const items = [shirt, jeans, boots];

it('renders only the edited tile again', async () => {
  const engine = await renderWithCloset({ items });
  ItemImage.mockClear();

  await act(async () => engine.actions.updateItem(jeans.id, { name: 'Black jeans' }));

  expect(ItemImage.mock.calls.map(([props]) => props.item.name)).toEqual(['Black jeans']);
});

it('counts the categories within the chosen style tag', async () => {
  await renderWithCloset({ items });

  await pressControl('Casual, 2');

  expect(screen.getByLabelText('All, 2')).toBeTruthy();
  expect(screen.getByLabelText('Tops, 0')).toBeTruthy();
});

it('clears the filters from the no-results state', async () => {
  await renderWithCloset({ items });
  await searchCloset('sequins');

  await pressControl('Clear filters');

  expect(screen.getByLabelText('All, 3')).toBeTruthy();
});

it('takes every item out of the wash in one action', async () => {
  const engine = await renderWithCloset({
    items: [buildItem({ is_unavailable: true }), buildItem({ is_unavailable: true })],
  });

  await pressControl('All clean');

  const { list } = engine.getState().replica.items;
  expect(list.map((item) => item.is_unavailable)).toEqual([false, false]);
});

it('names each outfit that a deletion of several items removes', async () => {
  const outfits = [
    buildOutfit({ name: 'Office', item_ids: [shirt.id, jeans.id] }),
    buildOutfit({ name: 'Walk', item_ids: [shirt.id, jeans.id, boots.id] }),
  ];
  await renderWithCloset({ items, outfits });
  await pressControl('Select items');
  await pressControl('Shirt');
  await pressControl('Boots');

  await pressControl('Delete');

  const { title, message } = requestConfirmation.mock.lastCall[0];
  expect(title).toBe('Delete 2 items?');
  expect(message.match(/“\w+”/g).sort()).toEqual(['“Office”', '“Walk”']);
});

it('does not act on a selected item that the search hides', async () => {
  const engine = await renderWithCloset({ items });
  await pressControl('Select items');
  await pressControl('Select all');
  await searchCloset('boots');

  await pressControl('Archive');

  expect(engine.getState().outbox).toMatchObject([{ operation: { id: boots.id } }]);
});

it('finds and picks item 240 of 250 in the picker', async () => {
  const onSelect = jest.fn();
  await renderWithCloset(
    { items: Array.from({ length: 250 }, (_, index) => buildItem({ name: `Top ${index + 1}` })) },
    <ItemPickerSheet isVisible title="Choose" onSelect={onSelect} onClose={() => {}} />,
  );

  await searchCloset('240');
  await pressControl('Top 240');

  expect(onSelect.mock.lastCall[0].name).toBe('Top 240');
});
