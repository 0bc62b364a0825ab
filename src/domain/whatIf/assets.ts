import {GOLD_SYMBOL} from '../quote';

export const BENCHMARK_SYMBOLS = ['SPX', 'GLD', 'IAU', 'SGOL'] as const;

export type BenchmarkSymbol = (typeof BENCHMARK_SYMBOLS)[number];

export type AssetSymbol = typeof GOLD_SYMBOL | BenchmarkSymbol;

export const ASSET_SYMBOLS: readonly AssetSymbol[] = [
  GOLD_SYMBOL,
  ...BENCHMARK_SYMBOLS,
];

export type AssetRecord<T> = Partial<Record<AssetSymbol, T>>;
