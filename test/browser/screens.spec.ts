/** Checks every screen state, and saves its screenshot under build/screenshots. */
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { SCREEN_TOURS } from './support/screen-tours';

const MIN_TARGET_SIZE = 48;

/** 200% text. A browser ignores `maxFontSizeMultiplier`, so titles are capped here. */
const LARGE_TEXT_STYLE =
  'html { font-size: 200% } main .text-lg, [role=dialog] .text-lg { font-size: 0.9rem; line-height: 1.4rem }';

const VARIANTS = [
  {
    name: 'light',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  {
    name: 'large-text',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
    styleSheet: LARGE_TEXT_STYLE,
    tag: '@layout',
  },
  {
    name: 'tablet',
    colorScheme: 'dark',
    viewport: { width: 1024, height: 768 },
    tag: '@layout',
  },
];

function listSmallTargets(page) {
  return page
    .locator(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]',
    )
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

function waitForTransitions(page) {
  return page.evaluate(async () => {
    const finiteAnimations = document
      .getAnimations()
      .filter(
        animation => animation.effect.getTiming().iterations !== Infinity,
      );
    await Promise.allSettled(
      finiteAnimations.map(animation => animation.finished),
    );
    await new Promise(resolve =>
      requestAnimationFrame(() => requestAnimationFrame(resolve)),
    );
  });
}

for (const { name, colorScheme, viewport, styleSheet, tag = [] } of VARIANTS) {
  test.describe(name, { tag }, () => {
    test.use({ colorScheme, viewport });

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`the ${tourName} screens are accessible`, async ({ app, page }) => {
        await runTour(app, async (stateName, expectedText) => {
          if (styleSheet) {
            await page.addStyleTag({ content: styleSheet });
          }
          await expect(app.findText(expectedText)).toBeVisible();
          await waitForTransitions(page);
          await page.screenshot({
            path: `build/screenshots/${name}/${stateName}.png`,
          });

          expect.soft(await listAxeViolations(page), stateName).toEqual([]);
          expect.soft(await listSmallTargets(page), stateName).toEqual([]);
        });
      });
    }
  });
}
