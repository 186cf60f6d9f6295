import { buildFittingRequest, describeQuota, getRemainingCount } from './fittings';

const NOON = new Date(2027, 0, 11, 12).getTime();
const MIDNIGHT = new Date(2027, 0, 12);

function buildQuota(remainingCount: number, resetsAt: Date | null = MIDNIGHT) {
  const resets_at = resetsAt?.toISOString() ?? null;
  return { daily_limit: 10, remaining_count: remainingCount, resets_at };
}

describe('getRemainingCount', () => {
  it('is the count of the server before the reset', () => {
    expect(getRemainingCount(buildQuota(0), MIDNIGHT.getTime() - 1)).toBe(0);
  });

  it('is the daily limit once the reset has passed', () => {
    expect(getRemainingCount(buildQuota(0), MIDNIGHT.getTime())).toBe(10);
  });
});

describe('describeQuota', () => {
  it.each([
    [buildQuota(10, null), '10 tries left today'],
    [buildQuota(1), '1 try left today'],
    [buildQuota(0), 'Daily limit reached. More tries at midnight.'],
    [buildQuota(0, new Date(2027, 0, 12, 8)), 'Daily limit reached. More tries at 08:00.'],
  ])('describes %j as "%s"', (quota, expectedText) => {
    expect(describeQuota(quota, NOON)).toBe(expectedText);
  });
});

describe('buildFittingRequest', () => {
  const outfit = { id: 'outfit', item_ids: ['top', 'jeans'] };

  it('names one item', () => {
    expect(buildFittingRequest(['top'])).toEqual({ item_id: 'top' });
  });

  it('names the outfit that consists of the items', () => {
    expect(buildFittingRequest(['jeans', 'top'], outfit)).toEqual({ outfit_id: 'outfit' });
  });

  it('lists the items when the outfit has been edited since', () => {
    expect(buildFittingRequest(['top', 'skirt'], outfit)).toEqual({ item_ids: ['top', 'skirt'] });
  });
});
