import fc from 'fast-check';

import type { Category } from '../../src/api/generated';
import { buildItemFields } from '../../src/testing/closetBuilders';
import type { Device } from './device';

const CATEGORIES: Category[] = ['top', 'bottom', 'accessory'];
const DATES = ['2026-05-01', '2026-05-02', '2026-05-03'];

/** `choice` selects the records and values that a command uses. */
type CommandContext = { device: Device; choice: number; photoPath: string };
type CommandFunction = (context: CommandContext) => unknown;

function pickValue<T>(values: T[], choice: number): T {
  return values[choice % values.length];
}

/** Calls `action` with the ID of one of `records`, if there is any. */
function applyToRecord(records: { id: string }[], choice: number, action: (id: string) => void) {
  if (records.length > 0) {
    action(pickValue(records, choice).id);
  }
}

/** Returns up to one item of each category, which is a valid outfit when there are two or more. */
function pickItemIds({ device, choice }: CommandContext): string[] {
  return CATEGORIES.map((category) =>
    device.replica.items.list.filter((item) => item.category === category),
  ).flatMap((items) => (items.length > 0 ? [pickValue(items, choice).id] : []));
}

/** Returns a saved outfit for an even `choice`, or else loose items. */
function pickItemsOrOutfit(context: CommandContext) {
  const outfits = context.device.replica.outfits.list;
  const outfit = context.choice % 2 === 0 ? pickValue(outfits, context.choice / 2) : undefined;
  return { item_ids: outfit?.item_ids ?? pickItemIds(context), outfit_id: outfit?.id };
}

function buildLayout(itemIds: string[]) {
  return itemIds.map((item_id) => ({ item_id, x: 0.5, y: 0.5, width: 1, height: 1, rotation: 0 }));
}

export const EDIT_COMMANDS = {
  createItem({ device, choice, photoPath }) {
    const category = pickValue(CATEGORIES, choice);
    device.actions.createItem(buildItemFields({ category, photo_path: photoPath }));
  },
  updateItem({ device, choice }) {
    const changes = [
      { name: `Name ${choice}` },
      { warmth: (choice % 5) + 1 },
      { is_prioritized: true },
      { status: 'archived' as const, brand: `Brand ${choice}` },
    ];
    applyToRecord(device.replica.items.list, choice, (id) =>
      device.actions.updateItem(id, pickValue(changes, choice >> 3)),
    );
  },
  deleteItem: ({ device, choice }) =>
    applyToRecord(device.replica.items.list, choice, device.actions.deleteItem),
  createOutfit(context) {
    const item_ids = pickItemIds(context);
    if (item_ids.length >= 2) {
      const fields = { name: 'Outfit', occasion: null, source: 'manual' } as const;
      context.device.actions.createOutfit({ ...fields, item_ids, layout: buildLayout(item_ids) });
    }
  },
  updateOutfit(context) {
    const { device, choice } = context;
    const item_ids = pickItemIds(context);
    const changesItems = choice % 2 === 0 && item_ids.length >= 2;
    const changes = changesItems
      ? { item_ids, layout: buildLayout(item_ids) }
      : { name: `Outfit ${choice}` };
    applyToRecord(device.replica.outfits.list, choice, (id) =>
      device.actions.updateOutfit(id, changes),
    );
  },
  deleteOutfit: ({ device, choice }) =>
    applyToRecord(device.replica.outfits.list, choice, device.actions.deleteOutfit),
  logWear(context) {
    const fields = { ...pickItemsOrOutfit(context), worn_on: pickValue(DATES, context.choice) };
    if (fields.item_ids.length > 0) {
      context.device.actions.logWear(fields);
    }
  },
  deleteWearLog: ({ device, choice }) =>
    applyToRecord(device.replica.wearLogs.list, choice, device.actions.deleteWearLog),
  createPlan(context) {
    const fields = { ...pickItemsOrOutfit(context), planned_on: pickValue(DATES, context.choice) };
    if (fields.item_ids.length > 0) {
      context.device.actions.createPlannedOutfit(fields);
    }
  },
  deletePlan: ({ device, choice }) =>
    applyToRecord(device.replica.plannedOutfits.list, choice, device.actions.deletePlannedOutfit),
} satisfies Record<string, CommandFunction>;

const DEVICE_COMMANDS = {
  sync: ({ device }) => device.sync(),
  toggleConnection({ device }) {
    device.isConnected = !device.isConnected;
  },
  syncWithLostResponse({ device }) {
    device.losesNextResponse = true;
    return device.sync();
  },
  async restart({ device }) {
    await device.actions.persistEdits();
    await device.restart();
  },
  async killDuringSync({ device, choice }) {
    await device.actions.persistEdits();
    device.stepsUntilKill = choice % 16;
    await device.sync();
    await device.restart();
  },
} satisfies Record<string, CommandFunction>;

export const COMMANDS: Record<string, CommandFunction> = { ...EDIT_COMMANDS, ...DEVICE_COMMANDS };

export function generateCommands(names: string[], length: number) {
  const command = fc.record({
    name: fc.constantFrom(...names),
    deviceIndex: fc.nat(1),
    choice: fc.nat(999),
  });
  return fc.noBias(fc.array(command, { minLength: length, maxLength: length }));
}
