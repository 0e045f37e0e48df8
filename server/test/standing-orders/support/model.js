// The written rules of standing orders for one shop and one distributor, sharing no code with the product.
const DAY_MS = 86_400_000;
const LATEST_HOURS = { morning: [0, '06:00'], evening: [0, '24:00'] };

const plusDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const weekdayOf = (date) => new Date(date).getUTCDay();
const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const stands = ({ status }) => status === 'pending' || status === 'confirmed';

const usualOn = (plan, weekday) =>
  (plan.weekdayLines.find(({ weekdays }) => weekdays.includes(weekday)) ?? plan).lines;

const askedOn = (plan, date) => plan.changed.get(date) ?? usualOn(plan, weekdayOf(date));

/** The items that two lists do not have alike. */
function differences(before, after) {
  const [was, is] = [before, after].map(
    (lines) => new Map(lines.map(({ itemId, quantity, unit }) => [itemId, `${quantity} ${unit}`])),
  );
  return [...new Set([...was.keys(), ...is.keys()])].filter((itemId) => was.get(itemId) !== is.get(itemId));
}

/**
 * A plan is a standing order. An order is `{ plan, date, slot, status, rows, freed }`: a row has the `quantity`
 * supplied and the one `wanted`, and `freed` says what the order was cancelled for, if not for its own sake.
 */
export class Model {
  connected = true;
  closedDates = new Set();
  closesAt = { ...LATEST_HOURS };
  offered = { morning: true, evening: true };
  holidays = [];
  plans = [];
  orders = [];
  /** The dates that the job reached too late for a slot. */
  late = new Set();

  /** `items` maps ids to `{ unit, price, active }`. */
  constructor({ timeZone, listed = false }, clock, items) {
    const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    let last = {};
    this.wallClock = () => {
      if (last.now !== clock.now()) last = { now: clock.now(), text: format.format(clock.now()) };
      return last.text;
    };
    Object.assign(this, { items, listed });
  }

  date(ahead) {
    return plusDays(this.wallClock().slice(0, 10), ahead);
  }

  isInTime(date, slot) {
    const [daysBefore, time] = (this.listed ? LATEST_HOURS : this.closesAt)[slot];
    return this.wallClock() < `${plusDays(date, -daysBefore)} ${time}`;
  }

  isOpen(date, slot) {
    return this.offered[slot] && !this.closedDates.has(date) && this.isInTime(date, slot);
  }

  isHoliday(date) {
    return this.holidays.some(({ from, to }) => from <= date && date <= to);
  }

  isSold({ itemId, unit }) {
    const item = this.items.get(itemId);
    return item.active && item.unit === unit;
  }

  rowsFor(lines) {
    return lines
      .filter((line) => this.isSold(line))
      .map(({ itemId, quantity, unit }) => {
        const { price } = this.items.get(itemId);
        return { itemId, quantity, wanted: quantity, unit, price };
      });
  }

  pending(matches) {
    const today = this.date(0);
    return this.orders.filter((order) => order.status === 'pending' && order.date >= today && matches(order));
  }

  isTaken(date, slot) {
    return this.orders.some((order) => order.date === date && order.slot === slot && stands(order));
  }

  addOrder(date, slot, rows, plan = null) {
    this.orders.push({ plan, date, slot, status: 'pending', rows });
  }

  free(orders, cause) {
    for (const order of orders) Object.assign(order, { status: 'cancelled', freed: cause });
  }

  awaitsOrder(plan, date) {
    const takesItsPlace = (order) =>
      order.date === date && (order.slot === plan.slot || order.plan === plan) && !order.freed;
    return (
      this.connected &&
      plan.weekdays.includes(weekdayOf(date)) &&
      !plan.skipped.has(date) &&
      date >= plan.pausedUntil &&
      !this.isHoliday(date) &&
      !this.orders.some(takesItsPlace)
    );
  }

  canBeHad(plan, date) {
    return this.isOpen(date, plan.slot) && this.rowsFor(askedOn(plan, date)).length > 0;
  }

  /** A date that could not be had stays `stopped` until the shop asks for it. */
  place(plan, date) {
    if (!this.awaitsOrder(plan, date) || plan.stopped.has(date)) return;
    if (!this.isInTime(date, plan.slot)) this.late.add(date);
    if (this.canBeHad(plan, date)) this.addOrder(date, plan.slot, this.rowsFor(askedOn(plan, date)), plan);
    else plan.stopped.add(date);
  }

  runJob() {
    const [today, tomorrow] = [this.date(0), this.date(1)];
    for (const plan of this.plans) {
      for (let date = plan.earliest; date <= tomorrow; date = plusDays(date, 1)) {
        if (date < today) this.late.add(date);
        else this.place(plan, date);
      }
      plan.earliest = plusDays(tomorrow, 1);
      if (plan.pausedUntil <= tomorrow) plan.pausedUntil = '';
    }
  }

  create(id, terms) {
    const days = { skipped: new Set(), changed: new Map(), stopped: new Set() };
    this.plans.push({ id, ...terms, ...days, pausedUntil: '', earliest: this.date(1) });
  }

  /** The order's rows, with only those items changed that differ between two lists. */
  rowsAfter(order, before, after) {
    const rows = new Map(order.rows.map((row) => [row.itemId, row]));
    for (const itemId of differences(before, after)) {
      const line = after.find((each) => each.itemId === itemId);
      const row = rows.get(itemId);
      const isComparable = line && row?.unit === line.unit;
      if (!line) rows.delete(itemId);
      else if (isComparable && line.quantity === row.quantity) continue;
      else if (isComparable && row.quantity < Math.min(row.wanted, line.quantity)) {
        rows.set(itemId, { ...row, wanted: line.quantity });
      } else if (this.isSold(line)) rows.set(itemId, this.rowsFor([line])[0]);
    }
    return [...rows.values()];
  }

  update(order, before, after) {
    const rows = this.rowsAfter(order, before, after);
    const isInTime = !this.closedDates.has(order.date) && this.isInTime(order.date, order.slot);
    if (isInTime && rows.length > 0) order.rows = rows;
  }

  move(order, slot, rows) {
    const { date, plan } = order;
    if (!this.isOpen(date, slot) || this.isTaken(date, slot) || !rows.some((row) => this.isSold(row))) return;
    this.free([order], 'moved');
    this.addOrder(date, slot, rows, plan);
  }

  edit(plan, terms, follows) {
    const tomorrow = this.date(1);
    const was = { ...plan };
    const wasOnOffer = this.awaitsOrder(plan, tomorrow) && this.canBeHad(plan, tomorrow);
    if (Object.entries(terms).every(([name, value]) => same(value, plan[name]))) return;
    Object.assign(plan, terms, { earliest: tomorrow });

    const differs = differences(askedOn(was, tomorrow), askedOn(plan, tomorrow)).length > 0;
    if ((differs || was.slot !== plan.slot) && !wasOnOffer) plan.stopped.delete(tomorrow);
    for (const order of follows ? this.pending((each) => each.plan === plan) : []) {
      const lists = [askedOn(was, order.date), askedOn(plan, order.date)];
      const [had, has] = [was, plan].map(({ weekdays }) => weekdays.includes(weekdayOf(order.date)));
      if (had && !has) this.free([order], 'weekday');
      else if (was.slot !== plan.slot && order.slot !== plan.slot) {
        this.move(order, plan.slot, this.rowsAfter(order, ...lists));
      } else this.update(order, ...lists);
    }
  }

  remove(plan, follows) {
    this.plans = this.plans.filter((other) => other !== plan);
    if (follows)
      this.free(
        this.pending((order) => order.plan === plan),
        'deleted',
      );
  }

  join(plan, other) {
    const ofOwnDays = (name, dateOf) =>
      [plan, other].flatMap((each) =>
        [...each[name]].filter((entry) => each.weekdays.includes(weekdayOf(dateOf(entry)))),
      );
    Object.assign(plan, {
      skipped: new Set(ofOwnDays('skipped', String)),
      stopped: new Set(ofOwnDays('stopped', String)),
      changed: new Map(ofOwnDays('changed', ([date]) => date)),
      weekdayLines: [plan, other].flatMap((each) =>
        each.weekdays.map((weekday) => ({ weekdays: [weekday], lines: usualOn(each, weekday) })),
      ),
      weekdays: [...plan.weekdays, ...other.weekdays].sort(),
    });
    for (const order of this.orders) if (order.plan === other) order.plan = plan;
    this.remove(other);
  }

  /** `until` is the first date delivered again, or "never". Tomorrow is no pause at all. */
  pause(plan, until, follows) {
    const pausedUntil = until > this.date(1) ? until : '';
    if (pausedUntil !== plan.pausedUntil) Object.assign(plan, { pausedUntil, earliest: this.date(1) });
    if (follows)
      this.free(
        this.pending((order) => order.plan === plan && order.date < pausedUntil),
        'pause',
      );
  }

  skip(plan, date) {
    plan.skipped.add(date);
    this.free(
      this.pending((order) => order.plan === plan && order.date === date),
      'skip',
    );
  }

  askFor(plan, date) {
    plan.stopped.delete(date);
    if (date === this.date(1)) this.place(plan, date);
  }

  undoSkip(plan, date) {
    plan.skipped.delete(date);
    this.askFor(plan, date);
  }

  changeDay(plan, date, lines) {
    plan.changed.set(date, lines);
    for (const order of this.pending((each) => each.plan === plan && each.date === date)) {
      const wanted = order.rows.map((row) => ({ ...row, quantity: row.wanted }));
      this.update(order, wanted, lines);
    }
    this.askFor(plan, date);
  }

  /** Sets a holiday, in place of the `previous` one if there is such. Null takes that back. */
  setHoliday(holiday, previous) {
    const within = (dates, date) => dates && dates.from <= date && date <= dates.to;
    this.holidays = [...this.holidays.filter((each) => each !== previous), ...(holiday ? [holiday] : [])];
    this.free(
      this.pending(({ date }) => within(holiday, date) && !within(previous, date)),
      'holiday',
    );

    const [today, tomorrow] = [this.date(0), this.date(1)];
    for (const plan of this.plans) {
      const hadToday = this.orders.some(
        (order) => order.plan === plan && order.date === today && order.freed === 'holiday',
      );
      if (hadToday && within(previous, today)) this.place(plan, today);
      if (within(previous, tomorrow)) this.place(plan, tomorrow);
    }
  }

  closeOut(date) {
    for (const order of this.orders.filter((each) => each.date === date && stands(each))) {
      order.status = order.status === 'pending' ? 'rejected' : 'cancelled';
    }
  }

  disconnect() {
    this.connected = false;
    for (const plan of this.plans) plan.pausedUntil = 'never';
    this.free(
      this.orders.filter(({ status }) => status === 'pending'),
      'disconnect',
    );
  }
}
