import type { Item } from '../api/generated';

/** A blank input gives neither a price nor an error. `error` is a message for the user. */
export type ParsedPrice = { price: number | null; error: string | null };

const MAX_PRICE = 1_000_000_000;

const CURRENCY =
  '(?:[a-z]{0,2}\\$|[£¥฿円元원\\u20a0-\\u20bf]|' +
  '(?:usd|eur|gbp|chf|jpy|cny|inr|cad|aud|nzd|sek|nok|dkk|pln|aed|sar|kr|zł|kč|ft|rs|rp|руб)\\.?)';
const SURROUNDING_CURRENCY = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, 'g');

/** Arabic-Indic, Persian and Devanagari digits. */
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const ZERO_CODE_POINTS = [0x966, 0x6f0, 0x660];

const NUMBER_PARTS = /^(.*?)(?:([.,])(\d{0,2}))?$/;
/** Groups of three digits, or of two before the last group as in India, with one separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const AMBIGUOUS_NUMBER = /^([1-9]\d{0,2})[.,](\d{3})$/;

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - (ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? 0));
}

function normalizeNumber(input: string): string {
  return input
    .normalize('NFKC')
    .toLowerCase()
    .replace(NATIVE_DIGITS, toAsciiDigit)
    .replace(/[\u200e\u200f\u061c]/g, '') // Directional marks
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[\u066c\u2019]/g, "'") // Arabic and Swiss thousands separators
    .trim()
    .replace(SURROUNDING_CURRENCY, '')
    .replace(/[.,][-–]$/, ''); // "49,-"
}

/** Reads a price in any common notation: "49,90", "1.299,00", "1,299.00" or "€ 49". */
export function parsePrice(input: string): ParsedPrice {
  if (input.trim() === '') return { price: null, error: null };
  const text = normalizeNumber(input);

  const [, leadingDigits, trailingDigits] = AMBIGUOUS_NUMBER.exec(text) ?? [];
  if (leadingDigits && trailingDigits) {
    const wholePrice = leadingDigits + trailingDigits;
    const decimalPrice = `${leadingDigits}.${trailingDigits.slice(0, 2)}`;
    return { price: null, error: `Is that ${wholePrice} or ${decimalPrice}? Type it that way.` };
  }

  const [, integer = '', decimalSeparator, fraction = ''] = NUMBER_PARTS.exec(text) ?? [];
  const groupSeparator = GROUPED_INTEGER.exec(integer)?.[1];
  const isValid = groupSeparator
    ? groupSeparator !== decimalSeparator
    : /^\d*$/.test(integer) && integer + fraction !== '';
  if (!isValid) return { price: null, error: 'Enter a price such as 49.90.' };

  const price = Number(`0${integer.replace(/\D/g, '')}.${fraction}0`);
  return price > MAX_PRICE
    ? { price: null, error: 'That price is too high.' }
    : { price, error: null };
}

/** Formats a stored price for a text field, such that `parsePrice` reads it back unchanged. */
export function formatPriceInput(price: number | null): string {
  if (price === null) return '';
  return Number.isInteger(price) ? String(price) : price.toFixed(2);
}

/** Formats as "£49" or "£49.90". `locale` defaults to the device's. */
export function formatMoney(amount: number, currency: string, locale?: string): string {
  const digitOptions = Number.isInteger(amount)
    ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
    : {};
  return amount.toLocaleString(locale, { style: 'currency', currency, ...digitOptions });
}

/** Returns null if the item has no price or has never been worn. */
export function getCostPerWear(item: Pick<Item, 'price' | 'wear_count'>): number | null {
  return item.price === null || item.wear_count === 0 ? null : item.price / item.wear_count;
}
