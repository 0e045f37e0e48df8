import assert from 'node:assert/strict';
import axe from 'axe-core';

const SERIOUS = ['serious', 'critical'];

/** Fails on any serious axe finding in what the page shows now. */
export async function assertAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  assert.equal(findings.length, 0, findings.join('\n\n'));
}
