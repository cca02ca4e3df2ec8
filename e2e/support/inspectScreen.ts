import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '@playwright/test';
import {getSheet, pressButton} from './actions';

const VIEWPORTS = [
  {width: 412, height: 915},
  {width: 360, height: 640},
];

async function waitUntilRendered(page) {
  await page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const finiteAnimations = document
      .getAnimations()
      .filter(animation => animation.effect.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      ...finiteAnimations.map(animation => animation.finished),
      ...[...document.images].map(image => image.decode()),
    ]);
  });
}

async function assertAccessible(page, screenName) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const findings = violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(({id, nodes}) =>
      nodes.slice(0, 3).map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
  expect.soft(findings, `axe-core findings on ${screenName}`).toEqual([]);
}

async function saveScreenshots(page, pathPrefix) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitUntilRendered(page);
    await page.screenshot({path: `${pathPrefix}.${viewport.width}.png`});
  }
}

/**
 * Checks the current screen in both themes: with axe-core in the accessibility project, and by
 * saving it at both sizes in the screenshot projects.
 */
export async function inspectScreen(page, screenName) {
  const {name: projectName, use} = test.info().project;
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await waitUntilRendered(page);
    if (projectName === 'accessibility') {
      await assertAccessible(page, `${screenName} (${colorScheme})`);
    } else {
      await saveScreenshots(page, `build/screenshots/${screenName}.${use.language}.${colorScheme}`);
    }
  }
}

/** Inspects the top sheet, and closes it. */
export async function inspectSheet(page, t, screenName) {
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen(page, screenName);
  await pressButton(getSheet(page), t('close'));
}
