import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function waitForLayout(page) {
  // Layout callbacks and list measurement each take a frame.
  for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/**
 * Declares one state of one screen. `reachState` opens it and waits until it is visible. The state
 * is checked with axe in both themes and, if SCREENSHOT_DIRECTORY is set, saved in both sizes.
 */
export function defineScreenState(name, reachState) {
  test(name, async ({ page }) => {
    await reachState(page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      for (const viewport of process.env.SCREENSHOT_DIRECTORY ? VIEWPORTS : []) {
        await page.setViewportSize(viewport);
        await waitForLayout(page);
        await page.screenshot({
          path: `${process.env.SCREENSHOT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`,
        });
      }
      await waitForLayout(page);
      expect.soft(await listViolations(page)).toEqual([]);
    }
  });
}
