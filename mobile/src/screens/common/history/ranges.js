// A range is `{ from, to }`, both included. Either end may be open.
import { dateAfter, dayAndMonth } from '@rules/dates';

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

export function monthAround(date) {
  const from = firstOfMonth(date);
  return { from, to: dateAfter(firstOfMonth(dateAfter(from, 31)), -1) };
}

export const quickRanges = (today) => [
  { title: 'This month', range: monthAround(today) },
  { title: 'Last month', range: monthAround(dateAfter(firstOfMonth(today), -1)) },
  { title: 'Last 7 days', range: { from: dateAfter(today, -6), to: today } },
  { title: 'All dates', range: {} },
];

/** "1 to 31 Jan 2027". The year is left out if it is `knownYear`. */
export function rangeLabel({ from, to }, knownYear) {
  const yearOf = (date) => date.slice(0, 4);
  const withYear = (date) => `${dayAndMonth(date)} ${yearOf(date)}`;
  const label = (date) => (yearOf(date) === knownYear ? dayAndMonth(date) : withYear(date));
  if (!from) return to ? `Up to ${label(to)}` : 'All dates';
  if (!to) return `From ${label(from)}`;
  if (from === to) return label(to);
  if (yearOf(from) !== yearOf(to)) return `${withYear(from)} to ${withYear(to)}`;
  const start = firstOfMonth(from) === firstOfMonth(to) ? Number(from.slice(8)) : dayAndMonth(from);
  return `${start} to ${label(to)}`;
}
