import type {components} from './schema';

type Schemas = components['schemas'];

export type Quote = Schemas['Quote'];
export type Candle = Schemas['Candle'];
export type CandleRange = Schemas['CandleRange'];
export type FxRates = Schemas['FxRates'];
export type RealRate = Schemas['RealRate'];
export type NewsItem = Schemas['NewsItem'];
export type MarketOdds = Schemas['MarketOdds'];
export type Instrument = Schemas['Instrument'];
export type MarketHours = Schemas['MarketHours'];
