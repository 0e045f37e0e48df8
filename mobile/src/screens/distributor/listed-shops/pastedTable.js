// Turns text pasted from a spreadsheet or a chat into rows of tidy cells.
import Papa from 'papaparse';
import { withoutInvisibleMarks } from '@rules/text';

// Of two that are in as many lines, the earlier wins: a comma is the likeliest to be part of an address.
const DELIMITERS = ['\t', ';', '|', ','];

// WhatsApp copies each message as "[6/1/27, 10:15] Ramesh: ", and exports it as "6/1/27, 10:15 - Ramesh: ".
const CHAT_STAMP =
  /^(?:\[[^\]\n]{0,30}\d:\d\d[^\]\n]{0,30}\]|\d[\d/.]{4,9}, \d\d?:\d\d[^-\n]{0,6}-) [^:\n]{1,60}: /gm;
const LIST_MARK = /^(?:\p{Nd}{1,4}(?:\)|\.(?!\p{Nd}))|[-*•](?= ))\s*/u;
// How spreadsheets keep a number as text: '098200 and ="098200".
const KEPT_AS_TEXT = /^'(?=[\d+])|^="(.*)"$/;
const NOTHING = /^(?:[-–—?.]+|```\w*|n\/?a|#n\/a|#[a-z/0]+[!?]|nan|nil|null|none|नाही|नहीं)$/i;

// Far more than any field may hold. The bound only keeps the reading cheap.
const LONGEST_CELL = 400;

function delimiterOf(text) {
  const lines = text.split('\n');
  const counts = DELIMITERS.map((delimiter) => lines.filter((line) => line.includes(delimiter)).length);
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
}

function tidy(cell, column) {
  const text = cell.replace(/\s+/g, ' ').trim().slice(0, LONGEST_CELL).replace(KEPT_AS_TEXT, '$1');
  const bare = column === 0 ? text.replace(LIST_MARK, '') : text;
  return NOTHING.test(bare) || withoutInvisibleMarks(bare) === '' ? '' : bare;
}

/** The rows that hold anything, as `{ number, cells }`. Empty ones count, so `number` is the spreadsheet's. */
export function readTable(pasted) {
  const text = pasted
    .replace(/[\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(CHAT_STAMP, '');
  const options = { delimiter: delimiterOf(text), newline: '\n' };
  const quoted = Papa.parse(text, options);
  // A stray quote in a chat would swallow every row after it.
  const { data } = quoted.errors.length > 0 ? Papa.parse(text, { ...options, fastMode: true }) : quoted;
  return data
    .map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
}
