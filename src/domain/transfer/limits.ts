export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_SPREADSHEET_MEGABYTES = 20;
export const MAX_SPREADSHEET_ROWS = 100_000;

/** A spreadsheet import never takes the portfolio past this many holdings. */
export const MAX_HOLDINGS = 100_000;

/** Holds `MAX_HOLDINGS` holdings of the largest encoding, and a sale of each. */
export const MAX_BACKUP_MEGABYTES = 200;

/** Reading a spreadsheet stops after the row that reaches this error count. */
export const MAX_CELL_ERRORS = 50;
