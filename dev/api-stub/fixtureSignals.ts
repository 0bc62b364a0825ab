import type {MarketOdds, NewsItem} from '../../src/api/types';
import {MINUTE_MS} from '../../src/domain/calendarDate';

/** Invented publishers and headlines: publisher, age in minutes, tone, text. */
// prettier-ignore
const HEADLINES: [string, number, NewsItem['tone'], string][] = [
  ['Bullion Wire', 12, 1, 'Gold extends gains as central banks add to reserves'],
  ['Macro Daily', 48, -1, 'Firmer dollar pressures metals before inflation data'],
  ['Mining Ledger', 130, 0, 'Miners publish fourth-quarter output this week'],
  ['Bullion Wire', 190, 1, 'Gold ETF inflows climb to a six-month high'],
  ['Macro Daily', 310, 0, 'What the jobs report means for the next rate decision'],
  ['Assay Report', 540, 1, 'Wedding season lifts jewelry demand in India'],
  ['Mining Ledger', 1500, -1, 'Gold slips as traders take profit after a strong week'],
];

export function createFixtureNews(now: number): NewsItem[] {
  return HEADLINES.map(([publisher, ageMinutes, tone, headline], index) => ({
    id: `news-${index}`,
    publisher,
    logoUrl: `/news/logos/${publisher.toLowerCase().replace(' ', '-')}.png`,
    headline,
    url: `https://news.example/articles/${index}`,
    publishedAt: now - ageMinutes * MINUTE_MS,
    tone,
  }));
}

// prettier-ignore
export const FIXTURE_ODDS: MarketOdds[] = [
  {id: 'odds-0', theme: 'rates', question: 'Will the Fed cut rates at its next meeting?', yesProb: 0.62, change24h: 0.04},
  {id: 'odds-1', theme: 'rates', question: 'Will the Fed raise rates this year?', yesProb: 0.085, change24h: -0.006},
  {id: 'odds-2', theme: 'inflation', question: 'Will US inflation exceed 4% this year?', yesProb: 0.31, change24h: null},
  {id: 'odds-3', theme: 'recession', question: 'US recession by the end of the year?', yesProb: 0.24, change24h: -0.02},
];
