import type {TabRoutes} from './routes';

const PREMIUM_TABS: readonly (keyof TabRoutes)[] = [
  'Portfolio',
  'WhatIf',
  'Calculator',
];

export function isPremiumTab(name: keyof TabRoutes): boolean {
  return PREMIUM_TABS.includes(name);
}
