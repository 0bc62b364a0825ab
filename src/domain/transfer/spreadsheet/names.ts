import {
  CURRENCY_CODES,
  CURRENCY_SYMBOLS,
  type CurrencyCode,
} from '../../currency';
import {getFineness, KARATS, PURE_KARAT} from '../../karat';
import {getFineOunces, UNIT_TYPES, UNITS, type UnitType} from '../../units';

/** Removes case, spacing, punctuation and a plural `s` from a name. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b\ufeff_.,:*'"()[\]/-]/g, '')
    .replace(/(...)s$/, '$1');
}

/** Builds a lookup from each value's names, which are separated by commas. */
export function indexNames<T extends string>(
  namesByValue: Record<T, string>,
): Map<string, T> {
  const values = Object.keys(namesByValue) as T[];
  return new Map(
    values.flatMap(value =>
      namesByValue[value].split(',').map(name => [toNameKey(name), value]),
    ),
  );
}

/** The first name of each unit is the one that exports use. */
const UNIT_NAMES: Record<UnitType, string> = {
  oz: 'troy oz, ozs, ozt, oz t, toz, ounce, troy ounce',
  g: 'g, gm, gms, gram, gramm, gramme',
  kg: 'kg, kgs, kilo, kilogram, kilogramme',
  dwt: 'dwt, pennyweight',
  tola: 'tola',
  tael: 'tael (HK), taels (HK), HK tael',
  grain: 'grain',
  lb: 'troy lb, troy pound',
  bar1oz: '1 oz bar',
  bar5oz: '5 oz bar',
  bar10oz: '10 oz bar',
  bar10g: '10 g bar',
  bar50g: '50 g bar',
  bar100g: '100 g bar',
  bar1kg: '1 kg bar, kilo bar',
  krugerrand: 'Krugerrand',
  americanEagle: 'American Eagle, American Gold Eagle, Gold Eagle',
  mapleLeaf: 'Maple Leaf, Gold Maple Leaf, Canadian Maple Leaf',
  britannia: 'Britannia',
  philharmonic: 'Philharmonic, Vienna Philharmonic',
  sovereign: 'Sovereign, Full Sovereign',
  halfSovereign: 'Half Sovereign',
};

const UNITS_BY_NAME = indexNames(UNIT_NAMES);
UNIT_TYPES.forEach(unit => UNITS_BY_NAME.set(toNameKey(unit), unit));

export function getUnitName(unitType: UnitType): string {
  return UNIT_NAMES[unitType].split(',')[0];
}

export function parseUnit(text: string): UnitType | undefined {
  // The name key has no punctuation, so "1.0 oz bar" would equal "10 oz bar".
  const hasFraction = /[.,/]\d/.test(text);
  return hasFraction ? undefined : UNITS_BY_NAME.get(toNameKey(text));
}

/** True for a coin with exactly one troy ounce of fine gold. */
export function isOunceCoin(unitType: UnitType): boolean {
  const {kind, fixedKarat = PURE_KARAT} = UNITS[unitType];
  const fineOunces = getFineOunces(1, unitType, fixedKarat);
  return kind === 'coin' && Math.abs(fineOunces - 1) < 1e-9;
}

const ONE_OUNCE_AFFIX = /^1 ?oz\b|\s1 ?oz$/i;
const GENERIC_ITEM_WORDS = /\b(gold|bullion|coins?)\b/gi;

/** Reads a unit from a product name such as `1 oz Gold Krugerrand Coin`. */
export function parseItemUnit(text: string): UnitType | undefined {
  const parseName = (name: string) =>
    parseUnit(name) ?? parseUnit(name.replace(GENERIC_ITEM_WORDS, ''));
  const coin = parseName(text.replace(ONE_OUNCE_AFFIX, ''));
  return coin && isOunceCoin(coin) ? coin : parseName(text);
}

const CURRENCY_NAMES: Record<CurrencyCode, string> = {
  USD: 'US$, $US, US dollar, $, dollar',
  EUR: 'euro',
  GBP: 'pound, British pound',
  CAD: 'C$, Canadian dollar, $, dollar',
  AUD: 'AU$, Australian dollar, $, dollar',
  CHF: 'Fr, SFr, franc, Swiss franc',
  INR: 'Rs, rupee, Indian rupee',
  JPY: 'JP¥, 円, yen, Japanese yen',
  CNY: 'RMB, 元, yuan, Chinese yuan, ¥',
  HKD: 'Hong Kong dollar, $, dollar',
};

const CURRENCY_KEYS = CURRENCY_CODES.map(code =>
  [code, CURRENCY_SYMBOLS[code], ...CURRENCY_NAMES[code].split(',')].map(
    toNameKey,
  ),
);

/** Returns every currency that `text` can mean: `$` has four, unknown text none. */
export function parseCurrencies(text: string): CurrencyCode[] {
  const key = toNameKey(text);
  return CURRENCY_CODES.filter((_, index) =>
    CURRENCY_KEYS[index].includes(key),
  );
}

const KARAT_PATTERN = /^(\d*[.,]?\d+) ?(k|kt|ct|c|[kc]arats?|%|‰)?\.?$/i;

/** The largest gap between a hallmark and karat/24, as in .585 for 14K. */
const HALLMARK_TOLERANCE = 0.002;

/** Reads a karat (`22`, `22K`) or a fineness (`916`, `.916`, `91.6%`, `9999`). */
export function parseKarat(text: string): number | undefined {
  const [, digits = '', suffix = ''] = KARAT_PATTERN.exec(text) ?? [];
  const value = Number(digits.replace(',', '.'));
  const isFineness =
    suffix === '' ? value <= 1 || value > PURE_KARAT : /[%‰]/.test(suffix);
  if (!isFineness) {
    return KARATS.find(karat => karat === value);
  }
  const scale = [1, 100, 1000, 10_000].find(limit => value <= limit) ?? 1;
  return KARATS.find(
    karat => Math.abs(getFineness(karat) - value / scale) <= HALLMARK_TOLERANCE,
  );
}

const FLAGS_BY_NAME = indexNames({
  set: 'yes, y, true, 1, x, ✓, ✔, gift, ja, wahr, oui, vrai',
  unset: 'no, n, false, 0, nein, falsch, non, faux',
});

export function parseFlag(text: string): boolean | undefined {
  const flag = FLAGS_BY_NAME.get(toNameKey(text));
  return flag && flag === 'set';
}
