import assert from 'node:assert/strict';

/** Runs in the page. Names the words that reach out of a box around them, unless that box scrolls sideways. */
function wordsStickingOut() {
  // The space at the end of a wrapped line hangs over the edge, unseen.
  const SLACK = 6;

  function sticksOut(words) {
    const range = document.createRange();
    range.selectNode(words);
    let seen = range.getBoundingClientRect();
    for (let box = words.parentElement; box && seen.width > 0; box = box.parentElement) {
      const { display, overflowX, textOverflow } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      if (display === 'contents' || display === 'inline') continue;
      const edges = box.getBoundingClientRect();
      if (textOverflow === 'ellipsis') seen = edges;
      if (seen.left < edges.left - SLACK || seen.right > edges.right + SLACK) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('#root *:not([aria-hidden="true"], [aria-hidden="true"] *)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && sticksOut(node))
    .map((node) => node.textContent);
}

/** Resizes the window, and fails if anything then sticks out sideways. */
export async function assertFitsWidth(page, width) {
  await page.setViewportSize({ width, height: page.viewportSize().height });
  await page.waitForFunction((wanted) => document.documentElement.clientWidth === wanted, width);
  // Unlike `evaluate`, this gives up in the end if a font or a frame never comes.
  await page.waitForFunction(async () => {
    await document.fonts.ready;
    // One frame for the app to hear of the new size, and one to draw it.
    await new Promise(requestAnimationFrame);
    return new Promise(requestAnimationFrame);
  });
  assert.deepEqual(await page.evaluate(wordsStickingOut), [], `Words stick out at ${width} px`);
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  assert.equal(pageWidth, width, 'The page scrolls sideways');
}

/** The names of the buttons on screen whose middle lies under something that floats over them. */
export const coveredControls = (page) =>
  page.getByRole('button').evaluateAll((buttons) =>
    buttons
      .filter((button) => {
        const { x, y, width, height } = button.getBoundingClientRect();
        // A button that is scrolled out of view is not at that point at all.
        const stack = document.elementsFromPoint(x + width / 2, y + height / 2);
        return stack.includes(button) && !button.contains(stack[0]);
      })
      .map((button) => button.ariaLabel ?? button.textContent),
  );
