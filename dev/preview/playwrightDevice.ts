import type {Page} from '@playwright/test';
import type {DeviceSwitches, PreviewDevice} from './deviceTypes';

type DeviceRecords = Pick<
  PreviewDevice,
  'openedUrls' | 'shares' | 'clipboardText' | 'vibrationCount'
>;

/** Call before `page.goto`. */
export async function setInitialDeviceSwitches(
  page: Page,
  switches: Partial<DeviceSwitches>,
): Promise<void> {
  await page.addInitScript(values => {
    window.initialDeviceSwitches = values;
  }, switches);
}

export function setDeviceSwitches(page: Page, switches: Partial<DeviceSwitches>): Promise<void> {
  return page.evaluate(values => window.previewDevice.setSwitches(values), switches);
}

export function getDeviceRecords(page: Page): Promise<DeviceRecords> {
  return page.evaluate(() => {
    const {openedUrls, shares, clipboardText, vibrationCount} = window.previewDevice;
    return {openedUrls, shares, clipboardText, vibrationCount};
  });
}

/**
 * Cold-starts the app with its storage intact. The preview's own files bypass the browser's
 * network, as an installed app's do, so this also works after `context.setOffline(true)`.
 */
export async function restartApp(page: Page): Promise<void> {
  // Chromium does not count a fulfilled document as loopback, and would block its calls to the API.
  await page.context().grantPermissions(['local-network-access']);
  const urlPattern = `${new URL(page.url()).origin}/**`;
  await page.route(urlPattern, async route => route.fulfill({response: await route.fetch()}));
  await page.reload();
  await page.locator('#root > *').first().waitFor({state: 'attached'});
  await page.unroute(urlPattern);
}
