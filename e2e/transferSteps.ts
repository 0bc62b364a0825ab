import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import type {AppDriver} from './support/AppDriver';

interface TestFile {
  name: string;
  text: string;
}

export async function chooseFile(
  app: AppDriver,
  page: Page,
  {name, text}: TestFile,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await app.pressButton(/^Choose (a|another) file$/);
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(text)});
}

/** Exports from Settings, and returns the downloaded file. */
export async function exportFile(
  app: AppDriver,
  page: Page,
  kind: 'Backup' | 'Holdings',
): Promise<TestFile> {
  await app.openTab('Settings');
  await app.pressButton('Export');
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton(new RegExp(`^${kind},`));
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function openImport(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton('Import');
}
