import type { Unit } from '@/config/units';
import { toTenths } from '@/utils/collections';

/** The zeros of the digits that keypads give: Arabic, Persian, Devanagari, Bengali, Thai, wide. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

const plain = (text: string) =>
  [...text.toLowerCase().replace(/[,٫]/g, '.')]
    .map((character) => {
      const digits = ZEROS.map((zero) => character.charCodeAt(0) - zero);
      return digits.find((digit) => digit >= 0 && digit <= 9) ?? character;
    })
    .join('');

const numbersIn = (text: string) =>
  (text.match(/(^\s*-)?\d+(\.\d+)?/g) ?? []).map(Number);

/** The one number in "58", "72,5" or "58 years"; otherwise NaN. */
export function numberIn(text: string) {
  const [number = NaN, ...more] = numbersIn(plain(text));
  return more.length > 0 ? NaN : number;
}

/** The usual shorthands of each unit, as its parts in order. */
const SHORTHANDS: Record<string, (text: string) => string> = {
  // 1.78 and 1m78 are metres.
  cm: (text) =>
    text.replace(/^\s*([12])(?:\.| ?m ?)(\d{0,2})/, (_, m, cm) => m + cm.padEnd(2, '0')),
  // 5.10 is five feet ten, and 70" has no feet.
  feet: (text) =>
    text.replace(/^\s*(\d)\./, '$1 ').replace(/^(?=\s*[\d.]+ ?(in|["”″]))/, '0 '),
};

/**
 * What was typed in a unit's fields, in the stored unit; NaN if it is no amount. A unit that
 * is written out wins over the chosen one.
 */
export function quantityIn(fields: string[], chosen: Unit, units: Unit[]) {
  const text = plain(fields.map((field) => field.trim()).join(' '));
  const { name, parts } =
    units.filter(({ written }) => written.test(text)).pop() ?? chosen;
  const numbers = numbersIn(SHORTHANDS[name]?.(text) ?? text);
  return numbers.length === 0 || !fields[0]?.trim()
    ? NaN
    : toTenths(
        numbers.reduce((sum, count, nth) => sum + count * (parts[nth]?.size ?? NaN), 0)
      );
}

/** A stored amount, as a unit's fields. */
export function fieldsFor(amount: number, { parts: [large, small] }: Unit): string[] {
  if (!large || Number.isNaN(amount)) {
    return [];
  }
  if (!small) {
    return [String(large.size === 1 ? amount : Math.round(amount / large.size))];
  }
  const count = Math.round(amount / small.size);
  const inLarge = Math.round(large.size / small.size);
  return [Math.floor(count / inLarge), count % inLarge].map(String);
}

export const usualUnit = (units: Unit[], country = '') =>
  units.find(({ countries }) => countries?.includes(country)) ?? units[0];
