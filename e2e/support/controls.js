const TAPPABLE_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem'];

/**
 * Finds and works what a person can see. Other tabs and covered screens stay in the page, marked
 * aria-hidden, and are passed over. A string must match in full; a RegExp may match a part.
 */
export function controlsOf(page) {
  const inFront = page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)');
  const shown = (locator) => locator.and(inFront).filter({ visible: true });

  const text = (words) => shown(page.getByText(words, { exact: true }));
  const control = (role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const anyControl = (name) =>
    TAPPABLE_ROLES.map((role) => control(role, name)).reduce((either, other) => either.or(other));
  const field = (label) => shown(page.getByLabel(label, { exact: true })).and(page.locator(':read-write'));

  return {
    text,
    control,
    field,
    tap: (name, role) => (role ? control(role, name) : anyControl(name)).tap(),
    // A tab's name may carry its badge's count.
    openTab: (name) =>
      control('tab', new RegExp(`\\b${name}\\b`))
        .last()
        .tap(),
    async type(label, value) {
      await field(label).tap();
      await field(label).fill(String(value));
    },
    waitForText: (words) => text(words).first().waitFor(),
    waitForNoText: (words) => text(words).first().waitFor({ state: 'detached' }),
    outline: () => page.locator('body').ariaSnapshot(),
  };
}
