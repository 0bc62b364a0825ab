import {z} from 'zod';

import {portfolioSchema} from '../portfolio/schema';
import type {Portfolio} from '../portfolio/types';
import {ImportError} from './ImportError';

const BACKUP_FORMAT = 'troyline-backup';
const BACKUP_VERSION = 1;

export interface Backup {
  /** Epoch milliseconds. */
  exportedAt: number;
  portfolio: Portfolio;
}

const identitySchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

const metadataSchema = z.object({exportedAt: z.iso.datetime({offset: true})});

export function encodeBackup({exportedAt, portfolio}: Backup): string {
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    holdings: portfolio.holdings,
    sales: portfolio.sales,
  });
  // An import takes a raw U+FFFD for bytes that were not UTF-8.
  return text.replace(/\ufffd/g, '\\ufffd');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('invalidJson');
  }
}

function toImportError({issues: [{path}]}: z.ZodError): ImportError {
  const [collection, index, field = 'id'] = path;
  if (typeof index !== 'number') {
    return new ImportError('invalidBackup', {field: String(collection)});
  }
  return new ImportError(
    collection === 'sales' ? 'invalidSale' : 'invalidHolding',
    {position: index + 1, field: String(field)},
  );
}

/** Validates a whole backup. Throws `ImportError` for its first problem. */
export function decodeBackup(text: string): Backup {
  const document = parseJson(text);
  const identity = identitySchema.safeParse(document);
  if (!identity.success) {
    throw new ImportError('foreignFile');
  }
  if (identity.data.version > BACKUP_VERSION) {
    throw new ImportError('newerVersion');
  }
  const metadata = metadataSchema.safeParse(document);
  if (!metadata.success) {
    throw toImportError(metadata.error);
  }
  const portfolio = portfolioSchema.safeParse(document);
  if (!portfolio.success) {
    throw toImportError(portfolio.error);
  }
  return {
    exportedAt: Date.parse(metadata.data.exportedAt),
    portfolio: portfolio.data,
  };
}
