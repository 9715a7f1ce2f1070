const OUTPUT_DIRECTORY = 'build/screenshots';
// Longer than the app's transitions and the relayout of a sheet after a resize.
const ANIMATION_DURATION_MS = 600;

// The default viewport and color scheme are last, so the test continues with them.
const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ['dark', 'light'];

/** Saves `<name>.<color scheme>.<width>.png` for each color scheme and device. */
export async function captureScreen(page, name) {
  const devToolsSession = await page.context().newCDPSession(page);
  for (const { viewport, insets } of DEVICES) {
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // An open sheet ignores insets that change after the viewport.
    if ((await page.getByRole('dialog').count()) > 0)
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${viewport.width}.png`,
      });
    }
  }
}
