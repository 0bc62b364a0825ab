import {z} from 'zod';

import {type PriceAlert, priceAlertSchema} from '../../domain/alerts';
import type {Unsubscribe} from '../../services/deviceServices';
import type {FileService} from '../../services/FileService';
import {
  createDocumentStore,
  type DocumentStore,
} from '../persistence/documentStore';
import {createSerialQueue} from '../persistence/serialQueue';

type AlertsListener = (alerts: PriceAlert[]) => void;

const ALERTS_FORMAT = {
  name: 'alerts',
  version: 1,
  parse: z.array(priceAlertSchema).parse,
};

// Module state, because the headless task shares a process with the app but has
// no access to its store. Every transaction starts from the files.
const enqueue = createSerialQueue();
const listeners = new Set<AlertsListener>();

function runTransaction(
  files: FileService,
  operation: (document: DocumentStore<PriceAlert[]>) => Promise<PriceAlert[]>,
): Promise<PriceAlert[]> {
  return enqueue(async () => {
    const alerts = await operation(createDocumentStore(files, ALERTS_FORMAT));
    listeners.forEach(listener => listener(alerts));
    return alerts;
  });
}

/** Calls `listener` with the stored alerts after every successful transaction. */
export function onStoredAlerts(listener: AlertsListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Saves the result of `update` if it differs. Rejects on a read or write error. */
export function updateStoredAlerts(
  files: FileService,
  update: (alerts: PriceAlert[]) => PriceAlert[],
): Promise<PriceAlert[]> {
  return runTransaction(files, async document => {
    const {status, data: stored = []} = await document.load();
    if (status === 'unreadable' || status === 'newerVersion') {
      throw new Error(`The alerts document has status ${status}.`);
    }
    const updated = update(stored);
    const isChanged =
      updated.length !== stored.length ||
      updated.some((alert, index) => alert !== stored[index]);
    if (isChanged) {
      await document.save(updated);
    }
    return updated;
  });
}

export function readStoredAlerts(files: FileService): Promise<PriceAlert[]> {
  return updateStoredAlerts(files, alerts => alerts);
}

/** Starts an empty list, and keeps the existing files under other names. */
export async function archiveStoredAlerts(files: FileService): Promise<void> {
  await runTransaction(files, document => document.replace([]).then(() => []));
}

export async function deleteStoredAlerts(files: FileService): Promise<void> {
  await runTransaction(files, async document => {
    // Loading identifies the current generation, which is then deleted last.
    await document.load();
    await document.deleteAll();
    return [];
  });
}
