import assert from 'node:assert/strict';

const MOST_TABS = 60;

const hasFocus = (locator) => locator.evaluate((element) => element === document.activeElement);

/** What is wrong with where the focus is, if anything. An input shows it by its caret. */
function focusFault() {
  const element = document.activeElement;
  if (element === document.body) return null;
  const name = element.outerHTML.slice(0, 120);
  if (!element.checkVisibility({ visibilityProperty: true }))
    return `A hidden element has the focus: ${name}`;
  const isShown = element.matches('input, textarea') || getComputedStyle(element).outlineStyle !== 'none';
  return isShown ? null : `Nothing shows the focus on ${name}`;
}

/** Presses Tab until a control has the focus, and checks that each stop on the way can be seen. Gives their number. */
export async function tabTo(page, role, name, key = 'Tab') {
  const target = page.getByRole(role, { name, exact: true });
  for (let presses = 0; presses < MOST_TABS; presses += 1) {
    if (await hasFocus(target)) return presses;
    await page.keyboard.press(key);
    assert.equal(await page.evaluate(focusFault), null);
  }
  assert.fail(`Tab does not reach the ${role} "${name}"`);
}

export const tabBackTo = (page, role, name) => tabTo(page, role, name, 'Shift+Tab');

/** Tabs to a control and presses a key on it. */
export async function pressKeyOn(page, key, role, name) {
  await tabTo(page, role, name);
  await page.keyboard.press(key);
}

export const seeFocusOn = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).and(page.locator(':focus')).waitFor();
