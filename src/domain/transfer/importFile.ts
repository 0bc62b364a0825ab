import {type Backup, decodeBackup} from './backup';
import {ImportError} from './ImportError';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
  MAX_SPREADSHEET_MEGABYTES,
} from './limits';
import {parseTable, type Table} from './spreadsheet/table';

export type ImportFile =
  | {kind: 'backup'; name: string; backup: Backup}
  | {kind: 'spreadsheet'; name: string; table: Table};

function hasJsonExtension(name: string): boolean {
  return /\.json$/i.test(name);
}

/** Throws `ImportError` when `byteCount` is over the limit for a file named `name`. */
export function checkFileSize(name: string, byteCount: number): void {
  const limit = hasJsonExtension(name)
    ? MAX_BACKUP_MEGABYTES
    : MAX_SPREADSHEET_MEGABYTES;
  if (byteCount > limit * BYTES_PER_MEGABYTE) {
    throw new ImportError('tooLarge', {limit});
  }
}

/** Parses a backup or a spreadsheet. Throws `ImportError` when it is neither. */
export function parseImportFile(name: string, contents: string): ImportFile {
  // Covers a provider that reports no size: a character is at least one byte.
  checkFileSize(name, contents.length);
  if (contents.includes('\ufffd') || contents.includes('\0')) {
    throw new ImportError('notUtf8');
  }
  const text = contents.replace(/^\ufeff/, '');
  return hasJsonExtension(name) || /^\s*\{/.test(text)
    ? {kind: 'backup', name, backup: decodeBackup(text)}
    : {kind: 'spreadsheet', name, table: parseTable(text)};
}
