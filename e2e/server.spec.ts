import {type ChildProcess, execFileSync, spawn} from 'node:child_process';

import {expect, test} from '@playwright/test';

import {API_PORT} from './support/ports';

const PYTHON = '.venv/bin/python';
const SERVER_OPTIONS = {
  cwd: 'server',
  env: {
    ...process.env,
    DATABASE_URL:
      process.env.E2E_DATABASE_URL ?? 'postgresql:///troyline_test_e2e',
  },
};

/** The worker and the app each wait up to 30 seconds for their next quote. */
const TICK_TIMEOUT_MS = 75_000;

let processes: ChildProcess[] = [];

test.describe.configure({mode: 'serial'});

test.beforeAll(async ({request}) => {
  execFileSync(PYTHON, ['-m', 'dev.prepare_database'], SERVER_OPTIONS);
  processes = [
    ['-m', 'dev.api', '--host', '127.0.0.1', '--port', String(API_PORT)],
    ['-m', 'dev.worker'],
  ].map(args => spawn(PYTHON, args, {...SERVER_OPTIONS, stdio: 'ignore'}));

  const paths = [
    'quotes?symbols=XAU',
    'candles?symbol=XAU&range=1Y',
    'news',
    'odds',
  ];
  await expect(async () => {
    for (const path of paths) {
      const response = await request.get(
        `http://127.0.0.1:${API_PORT}/${path}`,
      );
      expect(await response.json()).not.toHaveLength(0);
    }
  }).toPass({timeout: 90_000});
});

test.afterAll(() => {
  processes.forEach(child => child.kill());
});

test('Market draws a chart from PostgreSQL', async ({page}) => {
  await page.goto('/');

  await expect(page.getByRole('img', {name: /^Gold chart from/})).toBeVisible();
});

test('Signals lists the news and odds of the server', async ({page}) => {
  await page.goto('/');

  await page.getByRole('tab', {name: 'Signals'}).click();

  await expect(page.getByRole('link').first()).toBeVisible();
  await expect(page.getByRole('button', {name: 'See all'})).toBeVisible();
});

test('the spot price ticks as the worker stores new quotes', async ({page}) => {
  await page.goto('/');
  const price = page.getByTestId('spot-price');
  const firstPrice = await price.innerText();

  await expect(price).not.toHaveText(firstPrice, {timeout: TICK_TIMEOUT_MS});
});
