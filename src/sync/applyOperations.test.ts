import { buildItem, buildOutfit, buildPlannedOutfit, buildWearLog } from '../testing/builders';
import {
  buildCreateItem,
  buildCreatePlannedOutfit,
  buildCreateWearLog,
  buildSnapshot,
  buildUpdateItem,
  buildUpdateOutfit,
} from '../testing/closetBuilders';
import { applyOperations } from './applyOperations';

const items = ['shirt', 'jeans', 'boots'].map((id) => buildItem({ id }));
const deleteShirt = { type: 'delete_item', id: 'shirt' };

function buildPlacement(itemId) {
  return { item_id: itemId, x: 0.5, y: 0.5, width: 0.4, height: 0.4, rotation: 0 };
}

describe('items', () => {
  it('overrides only the edited fields', () => {
    const snapshot = buildSnapshot({ items: [buildItem({ id: 'shirt', brand: 'Pulled' })] });

    const result = applyOperations(snapshot, [buildUpdateItem('shirt', { name: 'Pending' })]);

    expect(result.items.get('shirt')).toMatchObject({ name: 'Pending', brand: 'Pulled' });
  });

  it('keeps the pulled version of an item whose creation is still pending', () => {
    const snapshot = buildSnapshot({ items: [buildItem({ id: 'shirt', name: 'Pulled' })] });

    const result = applyOperations(snapshot, [buildCreateItem(buildItem({ id: 'shirt' }))]);

    expect(result.items.get('shirt').name).toBe('Pulled');
  });

  it('ignores an edit of an item that was deleted elsewhere', () => {
    const result = applyOperations(buildSnapshot(), [buildUpdateItem('shirt', { name: 'Edit' })]);

    expect(result.items.size).toBe(0);
  });

  it('never moves updated_at backwards', () => {
    const item = buildItem({ id: 'shirt', updated_at: '2026-03-01T00:00:00Z' });
    const update = buildUpdateItem('shirt', { warmth: 1, updated_at: '2026-02-01T00:00:00Z' });

    const result = applyOperations(buildSnapshot({ items: [item] }), [update]);

    expect(result.items.get('shirt').updated_at).toBe('2026-03-01T00:00:00Z');
  });

  it('turns use_cutout off for an item without a cutout', () => {
    const update = buildUpdateItem('shirt', { use_cutout: true });

    const result = applyOperations(buildSnapshot({ items }), [update]);

    expect(result.items.get('shirt').use_cutout).toBe(false);
  });
});

describe('wear logs', () => {
  const firstLog = buildWearLog({ item_ids: ['shirt'], worn_on: '2026-05-01' });
  const secondLog = buildWearLog({ item_ids: ['shirt'], worn_on: '2026-05-05' });
  const snapshot = buildSnapshot({
    items: [buildItem({ id: 'shirt', wear_count: 2, last_worn_on: '2026-05-05' })],
    wear_logs: [firstLog, secondLog],
  });

  it('counts a backdated wear without moving last_worn_on', () => {
    const log = buildWearLog({ item_ids: ['shirt'], worn_on: '2026-04-01' });

    const result = applyOperations(snapshot, [buildCreateWearLog(log)]);

    expect(result.items.get('shirt')).toMatchObject({ wear_count: 3, last_worn_on: '2026-05-05' });
  });

  it('does not count a pending wear that the snapshot already contains', () => {
    const result = applyOperations(snapshot, [buildCreateWearLog(secondLog)]);

    expect(result.items.get('shirt').wear_count).toBe(2);
  });

  it('returns to the previous wear when the latest log is deleted', () => {
    const result = applyOperations(snapshot, [{ type: 'delete_wear_log', id: secondLog.id }]);

    expect(result.items.get('shirt')).toMatchObject({ wear_count: 1, last_worn_on: '2026-05-01' });
  });

  it('clears is_prioritized when the item is worn', () => {
    const prioritize = buildUpdateItem('shirt', { is_prioritized: true });
    const wear = buildCreateWearLog(buildWearLog({ item_ids: ['shirt'] }));

    const result = applyOperations(snapshot, [prioritize, wear]);

    expect(result.items.get('shirt').is_prioritized).toBe(false);
  });

  it('leaves an item deleted elsewhere out of a pending log', () => {
    const log = buildWearLog({ item_ids: ['deleted', 'shirt'] });

    const result = applyOperations(snapshot, [buildCreateWearLog(log)]);

    expect(result.wearLogs.get(log.id).item_ids).toEqual(['shirt']);
  });
});

describe('cascades', () => {
  it('removes a deleted item from an outfit and its layout', () => {
    const itemIds = ['shirt', 'jeans', 'boots'];
    const outfit = buildOutfit({ item_ids: itemIds, layout: itemIds.map(buildPlacement) });

    const result = applyOperations(buildSnapshot({ items, outfits: [outfit] }), [deleteShirt]);

    expect(result.outfits.get(outfit.id)).toMatchObject({
      item_ids: ['jeans', 'boots'],
      layout: [{ item_id: 'jeans' }, { item_id: 'boots' }],
    });
  });

  it('deletes an outfit that is left with one item', () => {
    const outfits = [buildOutfit({ item_ids: ['shirt', 'jeans'] })];

    expect(applyOperations(buildSnapshot({ items, outfits }), [deleteShirt]).outfits.size).toBe(0);
  });

  it('deletes a wear log that is left with no item', () => {
    const snapshot = buildSnapshot({ items, wear_logs: [buildWearLog({ item_ids: ['shirt'] })] });

    expect(applyOperations(snapshot, [deleteShirt]).wearLogs.size).toBe(0);
  });

  it('keeps the items of a plan whose outfit is deleted', () => {
    const outfit = buildOutfit({ item_ids: ['shirt', 'jeans'] });
    const plan = buildPlannedOutfit({ item_ids: outfit.item_ids, outfit_id: outfit.id });
    const snapshot = buildSnapshot({ items, outfits: [outfit], planned_outfits: [plan] });

    const result = applyOperations(snapshot, [{ type: 'delete_outfit', id: outfit.id }]);

    expect(result.plannedOutfits.get(plan.id)).toMatchObject({
      item_ids: ['shirt', 'jeans'],
      outfit_id: null,
    });
  });

  it('drops a layout that lacks a newly added item', () => {
    const itemIds = ['shirt', 'jeans'];
    const outfit = buildOutfit({ item_ids: itemIds, layout: itemIds.map(buildPlacement) });
    const update = buildUpdateOutfit(outfit.id, { item_ids: [...itemIds, 'boots'] });

    const result = applyOperations(buildSnapshot({ items, outfits: [outfit] }), [update]);

    expect(result.outfits.get(outfit.id).layout).toBeNull();
  });

  it('replaces the plan for the same date', () => {
    const fields = { planned_on: '2026-05-01', item_ids: ['shirt'] };
    const snapshot = buildSnapshot({ items, planned_outfits: [buildPlannedOutfit(fields)] });
    const create = buildCreatePlannedOutfit(buildPlannedOutfit({ ...fields, id: 'new' }));

    expect([...applyOperations(snapshot, [create]).plannedOutfits.keys()]).toEqual(['new']);
  });
});
