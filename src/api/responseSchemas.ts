import {z} from 'zod';

import {CURRENCY_CODES, type CurrencyCode} from '../domain/currency';
import type {
  Candle,
  FxRates,
  Instrument,
  MarketHours,
  MarketOdds,
  NewsItem,
  Quote,
  RealRate,
} from './types';

const price = z.number().positive();

/** Drops invalid items, such as a kind that a newer server added. */
function createListSchema<T>(itemSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(z.unknown())
    .transform(items => ({
      itemCount: items.length,
      validItems: items.flatMap(item => itemSchema.safeParse(item).data ?? []),
    }))
    .refine(({itemCount, validItems}) => !itemCount || validItems.length > 0)
    .transform(({validItems}) => validItems);
}

/** A loop, because a zod object schema is about 20 times slower per candle. */
function createSeriesSchema(exclusiveMinimum: number): z.ZodType<Candle[]> {
  return z.custom<Candle[]>(
    value =>
      Array.isArray(value) &&
      value.every(
        (candle, index) =>
          Number.isFinite(candle?.t) &&
          Number.isFinite(candle.c) &&
          candle.c > exclusiveMinimum &&
          (index === 0 || candle.t > value[index - 1].t),
      ),
  );
}

export const priceSeriesSchema = createSeriesSchema(0);

export const quotesSchema: z.ZodType<Quote[]> = createListSchema(
  z.object({
    symbol: z.string(),
    price,
    prevClose: price,
    high: price,
    low: price,
    ts: z.number(),
  }),
).refine(quotes => quotes.length > 0);

export const fxRatesSchema: z.ZodType<FxRates> = z.object({
  base: z.literal('USD'),
  date: z.iso.date(),
  // An object schema, unlike a record, ignores currencies that a newer server adds.
  rates: z.object(
    Object.fromEntries(CURRENCY_CODES.map(code => [code, price])) as Record<
      CurrencyCode,
      typeof price
    >,
  ),
});

export const realRateSchema: z.ZodType<RealRate> = z.object({
  date: z.iso.date(),
  treasuryYield: z.number(),
  breakevenInflation: z.number(),
  history: createSeriesSchema(-Infinity),
});

export const newsSchema: z.ZodType<NewsItem[]> = createListSchema(
  z.object({
    id: z.string(),
    publisher: z.string(),
    logoUrl: z.string(),
    headline: z.string(),
    url: z.string(),
    publishedAt: z.number(),
    tone: z.literal([-1, 0, 1]),
  }),
);

export const oddsSchema: z.ZodType<MarketOdds[]> = createListSchema(
  z.object({
    id: z.string(),
    question: z.string(),
    theme: z.enum(['rates', 'inflation', 'recession', 'reserves']),
    yesProb: z.number().min(0).max(1),
    change24h: z.number().nullable(),
  }),
);

export const instrumentsSchema: z.ZodType<Instrument[]> = createListSchema(
  z.object({
    symbol: z.string(),
    name: z.string(),
    kind: z.enum(['spot', 'crypto', 'index', 'etf', 'future', 'miner']),
  }),
).refine(instruments => instruments.length > 0);

export const marketHoursSchema: z.ZodType<MarketHours> = z.object({
  isOpen: z.boolean(),
  nextChangeAt: z.number().nullable(),
});
