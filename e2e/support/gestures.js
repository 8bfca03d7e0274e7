/** Presses the first card or row on screen that has this text in it. */
export const pressCard = (page, text) =>
  page.getByRole('button').filter({ hasText: text, visible: true }).first().click();

/** Presses a button that opens the system's file chooser, and chooses `{ name, mimeType, buffer }`. */
export async function chooseFile(page, button, file) {
  const pressing = page.getByRole('button', { name: button, exact: true }).click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressing]);
  await chooser.setFiles(file);
}

/** How many times the page was tapped while `work` ran. */
export async function tapsDuring(page, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), { capture: true });
  });
  await work();
  return page.evaluate(() => window.taps);
}
