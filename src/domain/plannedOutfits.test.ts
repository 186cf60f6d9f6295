import { buildItem, buildPlannedOutfit, buildWearLog } from '../testing/builders';
import { applyPlannedWears, getPlanWarning, groupByDate } from './plannedOutfits';

describe('groupByDate', () => {
  const plan = buildPlannedOutfit({ planned_on: '2026-05-20', item_ids: ['a', 'b'] });

  it('keeps a plan pending when other items were worn', () => {
    const log = buildWearLog({ worn_on: '2026-05-20', item_ids: ['a'] });

    expect(groupByDate([log], [plan]).get('2026-05-20')).toEqual({
      wearLogs: [log],
      pendingPlan: plan,
    });
  });

  it('treats a wear of the planned items as the confirmation', () => {
    const log = buildWearLog({ worn_on: '2026-05-20', item_ids: ['b', 'a'] });

    expect(groupByDate([log], [plan]).get('2026-05-20')).toEqual({ wearLogs: [log] });
  });
});

describe('getPlanWarning', () => {
  it('names a planned item that is in the wash', () => {
    const items = [buildItem({ name: 'Linen shirt', is_unavailable: true })];

    expect(getPlanWarning(items, null, 'C')).toBe('In the wash: Linen shirt');
  });

  it('is null without a forecast', () => {
    expect(getPlanWarning([buildItem()], null, 'C')).toBeNull();
  });
});

describe('applyPlannedWears', () => {
  it.each([
    ['an earlier upcoming plan', '2026-05-21', '2026-05-21'],
    ['no unconfirmed past plan', '2026-05-19', null],
    ['no later plan', '2026-05-23', null],
  ])('counts %s as a wear', (_, planned_on, expectedDate) => {
    const item = buildItem();
    const plan = buildPlannedOutfit({ planned_on, item_ids: [item.id] });

    const [result] = applyPlannedWears([item], [plan], '2026-05-20', '2026-05-22');

    expect(result?.last_worn_on).toBe(expectedDate);
  });
});
