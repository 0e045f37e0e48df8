// The written rules of standing orders for one shop and one distributor, sharing no code with the product.
const DAY_MS = 86_400_000;

const plusDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export class Model {
  connected = true;
  closedDates = new Set();
  closesAt = { morning: [0, '06:00'], evening: [0, '24:00'] };
  plans = [];
  orders = [];

  /** `items` maps ids to `{ unit, price, active }`. */
  constructor(timeZone, clock, items) {
    const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    this.wallClock = () => format.format(clock.now());
    this.items = items;
  }

  date(ahead) {
    return plusDays(this.wallClock().slice(0, 10), ahead);
  }

  isOpen(date, slot) {
    const [daysBefore, time] = this.closesAt[slot];
    return !this.closedDates.has(date) && this.wallClock() < `${plusDays(date, -daysBefore)} ${time}`;
  }

  priced(lines) {
    return lines
      .filter(({ itemId, unit }) => this.items.get(itemId).active && this.items.get(itemId).unit === unit)
      .map(({ itemId, quantity, unit }) => `${quantity} ${unit} at ${this.items.get(itemId).price}`);
  }

  linesFor(plan, date) {
    return this.priced(plan.changed.get(date) ?? plan.lines);
  }

  pendingOf(plan, date) {
    return this.orders.find(
      (order) => order.plan === plan && order.date === date && order.status === 'pending',
    );
  }

  place(plan, date, { afresh = false } = {}) {
    const takesItsPlace = (order) =>
      order.date === date &&
      (order.slot === plan.slot || order.plan === plan) &&
      !(afresh && order.plan === plan && order.status === 'cancelled');
    const lines = this.linesFor(plan, date);
    const isWanted =
      plan.weekdays.includes(new Date(date).getUTCDay()) &&
      !plan.skipped.has(date) &&
      date >= plan.pausedUntil;
    if (!isWanted || !this.connected || !this.isOpen(date, plan.slot)) return;
    if (lines.length === 0 || this.orders.some(takesItsPlace)) return;
    this.orders.push({ plan, date, slot: plan.slot, status: 'pending', lines });
  }

  runJob() {
    for (const plan of this.plans) {
      for (const date of [this.date(0), this.date(1)]) {
        if (date < plan.earliest) continue;
        this.place(plan, date);
        plan.earliest = plusDays(date, 1);
      }
    }
  }

  create(id, terms) {
    this.plans.push({
      id,
      ...terms,
      pausedUntil: '',
      skipped: new Set(),
      changed: new Map(),
      earliest: this.date(1),
    });
  }

  edit(plan, terms) {
    const differs = Object.entries(terms).some(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(plan[name]),
    );
    Object.assign(plan, terms, differs && { earliest: this.date(1) });
  }

  /** `until` is the first date delivered again: "" for now, and "never" for no end. */
  pause(plan, until) {
    const tomorrow = this.date(1);
    const wasPaused = plan.pausedUntil > tomorrow;
    plan.pausedUntil = until;
    if (wasPaused && until <= tomorrow) this.place(plan, tomorrow, { afresh: true });
  }

  skip(plan, date) {
    plan.skipped.add(date);
    const order = this.pendingOf(plan, date);
    if (order) order.status = 'cancelled';
  }

  undoSkip(plan, date) {
    if (plan.skipped.delete(date) && date === this.date(1)) this.place(plan, date, { afresh: true });
  }

  changeDay(plan, date, lines) {
    plan.changed.set(date, lines);
    const order = this.pendingOf(plan, date);
    if (order && this.isOpen(date, order.slot)) order.lines = this.linesFor(plan, date);
    if (!order && date === this.date(1)) this.place(plan, date);
  }

  disconnect() {
    this.connected = false;
    for (const plan of this.plans) plan.pausedUntil = 'never';
    for (const order of this.orders) if (order.status === 'pending') order.status = 'cancelled';
  }
}
