import fc from 'fast-check';

import { formatMoney, formatPriceInput, getCostPerWear, parsePrice } from './price';

describe('parsePrice', () => {
  it.each([
    ['49', 49],
    ['0', 0],
    ['49,90', 49.9],
    ['49.9', 49.9],
    ['49.', 49],
    ['.50', 0.5],
    ['49,-', 49],
    ['1.299,00', 1299],
    ['1,299.00', 1299],
    ['1\u202f299,50', 1299.5],
    ['1 299', 1299],
    ['1’299.50', 1299.5],
    ['1,299,000', 1299000],
    ['1,29,999', 129999],
    ['€ 49', 49],
    ['49,90 €', 49.9],
    ['R$ 49,90', 49.9],
    ['Rs. 499', 499],
    ['499 kr.', 499],
    ['EUR 49', 49],
    ['٤٩٫٩٠', 49.9],
    ['۱٬۲۹۹', 1299],
    ['￥４９．９０', 49.9],
    ['  ', null],
  ])('reads "%s" as %s', (input, price) => {
    expect(parsePrice(input)).toEqual({ price, error: null });
  });

  it.each(['1.299', '1,299'])('asks about the ambiguous "%s"', (input) => {
    expect(parsePrice(input)).toEqual({
      price: null,
      error: 'Is that 1299 or 1.29? Type it that way.',
    });
  });

  it.each([
    'abc',
    '-5',
    '1k',
    '1e3',
    '€',
    '.',
    '49 90',
    '1,2,3',
    '1.299.00',
    '0.999',
    '10-20',
    '4\n9',
  ])('rejects %j', (input) => {
    expect(parsePrice(input)).toEqual({ price: null, error: 'Enter a price such as 49.90.' });
  });

  it('rejects a price above the limit', () => {
    expect(parsePrice('1000000001').error).toBe('That price is too high.');
  });

  it('reads back every formatted price', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e11 }), (cents) => {
        expect(parsePrice(formatPriceInput(cents / 100)).price).toBe(cents / 100);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [49, 'GBP', '£49'],
  [49.9, 'GBP', '£49.90'],
  [1299.456, 'EUR', '€1,299.46'],
  [333.3, 'JPY', 'JP¥333'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency, 'en-GB')).toBe(expected);
});

it.each([
  [60, 4, 15],
  [0, 4, 0],
  [60, 0, null],
  [null, 4, null],
])('gives a price of %s worn %d times a cost per wear of %s', (price, wear_count, expected) => {
  expect(getCostPerWear({ price, wear_count })).toBe(expected);
});
