import type {IsoDate} from '../../calendarDate';
import type {CellReader} from './CellReader';
import {type DateReadings, parseDateCell} from './dateCells';

/** A spreadsheet's day count, whose epoch (1900 or 1904) the file does not give. */
const DATE_SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;

/** Chooses among the readings of `01/02/2024`: by the file, else by asking. */
function resolveDate(
  reader: CellReader,
  readings: DateReadings,
): IsoDate | undefined {
  const column = reader.table.columns.date;
  const orders = reader.getDateOrders();
  if (orders.length === 0) {
    return reader.reportError('date.mixedOrders', column);
  }
  const order = orders.every(other => readings[other] === readings[orders[0]])
    ? orders[0]
    : reader.askQuestion('dateOrder', orders, column);
  return order && readings[order];
}

export function readDate(reader: CellReader): IsoDate | undefined {
  const column = reader.table.columns.date;
  const text = reader.getText(column);
  const cell = reader.parseOnce(parseDateCell, text);
  if (!cell) {
    const code = DATE_SERIAL_NUMBER.test(text)
      ? 'date.serialNumber'
      : 'date.invalid';
    return reader.reportError(text ? code : 'empty', column);
  }
  const date = cell.onlyDate ?? resolveDate(reader, cell.readings);
  const error = date && reader.parseOnce(reader.findDateError, date);
  return error ? reader.reportError(`date.${error}`, column) : date;
}
