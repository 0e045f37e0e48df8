/** Stands in for the browser's share sheet. Returns `shared()`, which waits for the next text that it is given. */
export async function recordSharing({ page }) {
  const texts = await page.evaluateHandle(() => {
    const given = [];
    navigator.share = async ({ text }) => void given.push(text);
    return given;
  });
  return async () => (await page.waitForFunction((given) => given.shift(), texts)).jsonValue();
}
