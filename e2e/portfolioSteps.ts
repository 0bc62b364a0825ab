import {expect, type Page} from '@playwright/test';

import type {Portfolio} from '../src/domain/portfolio/types';
import type {AppDriver} from './support/AppDriver';

interface PurchaseEntry {
  unit: string;
  quantity: string;
  karat?: string;
  /** Per unit. A purchase without a price is entered as a gift. */
  price?: string;
  date?: string;
}

interface SaleEntry {
  unit?: string;
  quantity: string;
  price: string;
}

/** Launches as a premium user, on `portfolio` when given, and opens its tab. */
export async function openPortfolio(
  app: AppDriver,
  portfolio?: Portfolio,
  parameters: Record<string, string> = {},
): Promise<void> {
  if (portfolio) {
    await app.seedDocuments({portfolio});
  }
  await app.launch({entitlement: 'premium', ...parameters});
  await app.openTab('Portfolio');
}

export async function enterPurchase(
  app: AppDriver,
  {unit, quantity, karat, price, date}: PurchaseEntry,
): Promise<void> {
  await app.pressButton('Add purchase');
  await app.selectOption('Unit', unit);
  await app.fillField('Quantity', quantity);
  if (karat) {
    await app.selectOption('Karat', karat);
  }
  if (date) {
    await app.pickDate('Date', date);
  }
  if (price) {
    await app.fillField(/^Price per/, price);
  } else {
    await app.getControl('switch', 'Gift').click();
  }
}

export async function addPurchase(
  app: AppDriver,
  entry: PurchaseEntry,
): Promise<void> {
  await enterPurchase(app, entry);
  await app.pressButton('Save');
  await expect(app.getControl('button', 'Save')).toBeHidden();
}

export async function enterSale(
  app: AppDriver,
  {unit, quantity, price}: SaleEntry,
): Promise<void> {
  await app.pressButton('Sell');
  if (unit) {
    await app.selectOption('Unit', unit);
  }
  await app.fillField('Quantity', quantity);
  await app.fillField(/^Price per/, price);
}

export async function addSale(app: AppDriver, entry: SaleEntry): Promise<void> {
  await enterSale(app, entry);
  await app.pressButton('Confirm sale');
  await expect(app.getControl('button', 'Confirm sale')).toBeHidden();
}

type TotalName = 'value' | 'unrealized' | 'cost' | 'realized' | 'gifts';

export async function expectTotals(
  page: Page,
  totals: Partial<Record<TotalName, string>>,
): Promise<void> {
  for (const [name, text] of Object.entries(totals)) {
    await expect(page.getByTestId(`portfolio-${name}`)).toHaveText(text);
  }
}
