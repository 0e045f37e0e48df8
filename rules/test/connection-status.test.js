import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { CONNECTION_STATUSES, mayMoveConnection, requestObstacle } from '../connection-status.js';
import { DAY_MS } from '../dates.js';

const DECIDED = Date.parse('2027-01-06T04:30:00.000Z');

const status = fc.constantFrom(...CONNECTION_STATUSES);
const connection = status.map((each) => ({ status: each, decidedAt: new Date(DECIDED).toISOString() }));
const later = fc.oneof(fc.constantFrom(DAY_MS - 1, DAY_MS), fc.nat(3 * DAY_MS)).map((ms) => DECIDED + ms);

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 300 });

it('lets a shop do nothing to a connection but end it', () =>
  holds(
    connection,
    status,
    later,
    (from, to, now) => to === 'disconnected' || !mayMoveConnection('retailer', from, to, now),
  ));

it('lets a shop ask exactly when the distributor has no move left', () =>
  holds(connection, later, (from, now) => {
    const distributorMay = CONNECTION_STATUSES.some((to) => mayMoveConnection('distributor', from, to, now));
    assert.equal(requestObstacle(from, now) === null, !distributorMay);
  }));

it('makes a shop wait after a rejection only, and for 24 hours', () =>
  holds(connection, later, (from, now) => {
    assert.equal(
      requestObstacle(from, now) === 'too_soon',
      from.status === 'rejected' && now - DECIDED < DAY_MS,
    );
  }));
