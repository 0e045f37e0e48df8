// Each way of pressing the stepper in a browser: quick taps, a hold, a scroll, a mouse and a keyboard.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../server/test/support/client.js';
import { TOMORROW } from '../server/test/support/clock.js';
import { tradingPair } from '../server/test/support/people.js';
import { enterQuantities, ordersOn } from './support/order-form.js';
import { inBrowser } from './support/suite.js';

const EXTRA_ITEMS = 17;
const extra = (number) => `Whey ${10 + number}`;

inBrowser('The stepper', (server) => {
  async function openForm(options) {
    const { shop, dairy } = await tradingPair(server.url);
    for (let number = 0; number < EXTRA_ITEMS; number += 1) {
      await ok(dairy.post('/items', { name: extra(number), unit: 'L', price: 1000 }));
    }
    const phone = await server.openPhone(shop, options);
    await phone.control('button', 'New order').click();
    const devtools = await phone.context.newCDPSession(phone.page);
    return {
      ...phone,
      touch: (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints }),
      async centreOf(name) {
        await phone.control('button', name).tap({ trial: true });
        const { x, y, width, height } = await phone.control('button', name).boundingBox();
        return { x: x + width / 2, y: y + height / 2 };
      },
      async placed() {
        await phone.control('button', 'Place order').click();
        await phone.waitForText('Pending');
        return ordersOn(dairy, TOMORROW);
      },
    };
  }

  test('every quick tap and digit counts once', async () => {
    const form = await openForm();
    const places = [];
    await enterQuantities(form, { 'Curd 400 g': 10 });
    for (const name of ['More Curd 400 g', '+5 Curd 400 g', 'Add Toned milk']) {
      places.push(await form.centreOf(name));
    }
    const [more, quickAdd, add] = places;

    for (const { x, y } of [more, more, quickAdd, more, add]) await form.page.touchscreen.tap(x, y);
    await form.page.keyboard.type('24');
    await form.tap('Less Toned milk');
    await form.tap('Add Full cream');
    await form.page.keyboard.press('Backspace');
    await form.tap('More Full cream');
    assert.deepEqual(await form.placed(), ['morning pending: 18 Curd 400 g, 23 Toned milk, 1 Full cream']);
  });

  test('a scroll that starts on a button changes nothing, and a hold ends with the finger', async () => {
    const form = await openForm();
    await enterQuantities(form, { 'Curd 400 g': 10, 'Full cream': 3 });
    const less = await form.centreOf('Less Full cream');
    await form.touch('touchStart', less);
    await form.page.waitForFunction(
      () => document.querySelector('[aria-label^="Quantity of Full"]').value === '1',
    );
    await form.touch('touchEnd');

    const more = await form.centreOf('More Curd 400 g');
    // Sent together, or a busy machine would make a hold of it.
    await Promise.all([
      form.touch('touchStart', more),
      form.touch('touchMove', { ...more, y: more.y - 60 }),
      form.touch('touchEnd'),
    ]);
    assert.deepEqual(await form.placed(), ['morning pending: 10 Curd 400 g, 1 Full cream']);
  });

  test('a mouse and a keyboard work it too', async () => {
    const form = await openForm({ hasTouch: false, isMobile: false });
    await form.control('button', 'Add Curd 400 g').click();
    await form.page.keyboard.type('7');
    await form.control('button', 'More Curd 400 g').dblclick();
    await form.control('button', 'More Curd 400 g').press('Enter');
    await form.control('button', '+10 Curd 400 g').press('Space');
    assert.deepEqual(await form.placed(), ['morning pending: 20 Curd 400 g']);
  });

  test('typing closes one row of quick-add buttons, so the list does not jump', async () => {
    const form = await openForm();
    const names = [0, 1, 2, 3].map(extra);
    await enterQuantities(form, Object.fromEntries(names.map((name) => [name, 1])));
    for (const name of names) {
      await form.tap(`More ${name}`);
      await form.control('button', `+5 ${name}`).waitFor();
    }
    await enterQuantities(form, { [extra(4)]: 1 });
    await form.control('button', `+5 ${extra(3)}`).waitFor({ state: 'detached' });
    assert.equal(await form.control('button', /^\+5 /).count(), 4);
  });
});
