import type {FxRates, Instrument} from '../../src/api/types';
import type {Anchor} from './fixtureSeries';

export interface FixtureInstrument extends Instrument {
  price: number;
  dayChange: number;
  anchors: Anchor[];
}

/** Invented levels with the shape of gold's history; none is a market record. */
const GOLD_ANCHORS: Anchor[] = [
  ['1970-01-02', 18],
  ['1975-01-02', 88],
  ['1977-01-03', 66],
  ['1980-01-21', 410],
  ['1982-06-21', 150],
  ['1988-01-04', 240],
  ['2001-04-02', 128],
  ['2011-09-05', 930],
  ['2015-12-17', 520],
  ['2020-08-06', 1000],
  ['2022-11-03', 800],
  ['2025-01-02', 1300],
  ['2025-10-01', 1620],
  ['2026-05-01', 1780],
  ['2026-10-01', 2090],
];

function defineGoldProxy(
  [symbol, name, kind]: [string, string, Instrument['kind']],
  price: number,
  dayChange: number,
  startDate: string,
): FixtureInstrument {
  const laterAnchors = GOLD_ANCHORS.filter(([date]) => date > startDate);
  const startLevel =
    GOLD_ANCHORS[GOLD_ANCHORS.length - laterAnchors.length - 1];
  const anchors = [
    [startDate, (startLevel[1] + laterAnchors[0][1]) / 2] as Anchor,
  ]
    .concat(laterAnchors)
    .map(([date, level]): Anchor => [date, (level * price) / 2000]);
  return {symbol, name, kind, price, dayChange, anchors};
}

/** Prices while gold is at 2000 USD. */
// prettier-ignore
export const FIXTURE_INSTRUMENTS: FixtureInstrument[] = [
  {symbol: 'XAU', name: 'Gold', kind: 'spot', price: 2000, dayChange: 0.0087, anchors: GOLD_ANCHORS},
  {symbol: 'XAG', name: 'Silver', kind: 'spot', price: 28, dayChange: 0.012, anchors: [['1970-01-02', 0.9], ['1980-01-21', 22], ['1991-02-25', 1.8], ['2011-04-28', 23], ['2020-03-18', 7], ['2025-10-01', 20]]},
  {symbol: 'BTC', name: 'Bitcoin', kind: 'crypto', price: 43200, dayChange: -0.014, anchors: [['2014-09-17', 220], ['2021-11-08', 32000], ['2022-11-21', 8000], ['2025-10-01', 52000]]},
  {symbol: 'SPX', name: 'S&P 500', kind: 'index', price: 3400, dayChange: 0.003, anchors: [['1970-01-02', 44], ['2000-03-24', 720], ['2009-03-09', 320], ['2022-01-03', 2260], ['2022-10-12', 1700]]},
  defineGoldProxy(['GLD', 'SPDR Gold Shares', 'etf'], 183.54, 0.0084, '2004-11-18'),
  defineGoldProxy(['IAU', 'iShares Gold Trust', 'etf'], 37.6, 0.0086, '2005-01-28'),
  defineGoldProxy(['SGOL', 'abrdn Physical Gold', 'etf'], 19.05, 0.0085, '2009-09-09'),
  defineGoldProxy(['GC=F', 'Gold front month', 'future'], 2008.4, 0.009, '2000-08-30'),
  defineGoldProxy(['GCJ27.CMX', 'Gold Apr 2027', 'future'], 2023.1, 0.0089, '2025-04-29'),
  defineGoldProxy(['GCM27.CMX', 'Gold Jun 2027', 'future'], 2038.7, 0.0088, '2025-06-27'),
  defineGoldProxy(['GCQ27.CMX', 'Gold Aug 2027', 'future'], 2054.2, 0.0088, '2025-08-28'),
  defineGoldProxy(['NEM', 'Newmont', 'miner'], 46.12, 0.0193, '1980-03-17'),
  defineGoldProxy(['AEM', 'Agnico Eagle Mines', 'miner'], 84.3, 0.0151, '1980-03-17'),
  defineGoldProxy(['B', 'Barrick Mining', 'miner'], 19.78, -0.0042, '1985-02-13'),
  defineGoldProxy(['AU', 'AngloGold Ashanti', 'miner'], 39.95, 0.0227, '1998-08-05'),
  defineGoldProxy(['GFI', 'Gold Fields', 'miner'], 20.41, 0.0108, '1980-03-17'),
  defineGoldProxy(['KGC', 'Kinross Gold', 'miner'], 12.87, -0.0116, '1981-03-17'),
  defineGoldProxy(['WPM', 'Wheaton Precious Metals', 'miner'], 55.06, 0.0074, '2005-07-06'),
  defineGoldProxy(['FNV', 'Franco-Nevada', 'miner'], 102.49, 0.0031, '2007-12-07'),
];

export const FIXTURE_RATES: FxRates['rates'] = {
  USD: 1,
  EUR: 0.9,
  GBP: 0.78,
  CAD: 1.4,
  AUD: 1.54,
  CHF: 0.87,
  INR: 93.5,
  JPY: 162.6,
  CNY: 6.7,
  HKD: 7.8,
};
