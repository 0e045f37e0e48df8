import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { priceSpelling } from '../../rules/money.js';
import { unitLabel } from '../../rules/order-lines.js';
import { orderBatches } from './batches.js';

const COLUMNS = {
  Date: (order) => order.deliveryDate,
  Slot: (order) => order.slot,
  Shop: (order) => order.retailer.name,
  Area: (order) => order.retailer.area,
  Distributor: (order) => order.distributor.name,
  Item: (_, line) => line.name,
  Unit: (_, line) => unitLabel(line.unit),
  Quantity: (_, line) => line.quantity,
  Price: (_, line) => priceSpelling(line.unitPrice),
  Amount: (_, line) => priceSpelling(line.unitPrice * line.quantity),
  Currency: (order) => order.currency,
  Order: (order) => order.id,
};

// Spreadsheets also end a cell or a row at these, and what follows one could start a formula.
const FORMAT = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\t\r\n]/ };

// Another request needs several turns of the event loop, and waits for this many rows in each.
const ROWS_PER_TURN = 100;

const cells = Object.values(COLUMNS);

const rowsOf = (order) =>
  order.status === 'delivered' ? order.lines.map((line) => cells.map((cell) => cell(order, line))) : [];

async function* csvParts(batches) {
  let rows = [Object.keys(COLUMNS)];
  // Without the byte order mark, Excel misreads Devanagari.
  let bom = true;
  for await (const orders of batches) {
    for (const order of orders) {
      rows.push(...rowsOf(order));
      if (rows.length < ROWS_PER_TURN) continue;
      yield stringify(rows, { ...FORMAT, bom });
      [rows, bom] = [[], false];
      await yieldToEventLoop();
    }
  }
  yield stringify(rows, { ...FORMAT, bom });
}

/** A stream with a row for each delivered line. It reads on only as fast as it is taken. */
export async function statementCsv(db, caller, asked) {
  const stream = Readable.from(csvParts(orderBatches(db, caller, asked)), { objectMode: false });
  // Once a reply has its stream, it is too late to refuse because the database is down.
  await once(stream, 'readable');
  return stream;
}
