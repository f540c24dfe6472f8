import {fileURLToPath} from 'node:url';
import {chromium, type Browser, type Locator} from '@playwright/test';
import type {Locale} from '@tramo/domain';
import {runScript} from '@tramo/server/app/cli/script.ts';
import {TEST_LOGINS, type LoginName} from '../sample/testLogins.ts';
import {readDevSettings} from './devSettings.ts';
import {getChromiumOptions} from './getChromiumOptions.ts';
import {
  BUNDLE_TIMEOUT_MS,
  fillCredentials,
  openMenuItem,
  PHONE_VIEWPORT,
  pressButton,
} from './previewActions.ts';

// Retakes the documentation's pictures from a running `npm run dev`.

const OUTPUT_DIRECTORY = new URL('../../docs/screenshots/', import.meta.url);
const ANIMATION_DURATION_MS = 1500;

/** Signs in on a new tab, and returns its phone screen. */
async function openPhone(
  browser: Browser,
  loginName: LoginName,
  locale: Locale,
): Promise<Locator> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Puerto_Rico',
  });
  await page.goto(`http://localhost:${readDevSettings().METRO_PORT}`, {
    timeout: BUNDLE_TIMEOUT_MS,
  });
  const screen = page.getByTestId('phone');
  await fillCredentials(screen, TEST_LOGINS[loginName].email);
  // Only an explicit choice of language overrides the sample company's.
  await pressButton(screen, 'Cambiar a español');
  if (locale === 'en') {
    await pressButton(screen, 'Switch to English');
  }
  await pressButton(screen, /^(Sign in|Iniciar sesión)$/);
  return screen;
}

async function saveScreenshot(
  screen: Locator,
  name: string,
  expectedText: string,
): Promise<void> {
  const path = fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY));
  await screen
    .getByText(expectedText)
    .filter({visible: true})
    .first()
    .waitFor();
  await screen.page().waitForTimeout(ANIMATION_DURATION_MS);
  await screen.screenshot({path});
  console.log(`Wrote ${path}`);
}

/** Scans a box that the summary lists as missing, and undoes the receipt after the picture. */
async function captureReceiving(screen: Locator): Promise<void> {
  await openMenuItem(screen, 'Receiving');
  await pressButton(screen, 'Summary');
  await pressButton(screen, /received.*missing/);
  const barcode = await screen
    .getByText(/^[A-Z]{2}-\d{8}(-\d+)?$/)
    .filter({visible: true})
    .first()
    .innerText();
  await pressButton(screen, 'Back');
  await screen
    .getByRole('textbox', {name: 'Scan or type a code'})
    .pressSequentially(`${barcode}\n`);
  await saveScreenshot(screen, 'receiving', 'Label printed');
  await pressButton(screen, 'Undo');
  const toast = screen.getByText('is no longer received');
  await toast.waitFor();
  await toast.waitFor({state: 'hidden'});
}

async function captureScreens(browser: Browser): Promise<void> {
  const office = await openPhone(browser, 'admin', 'en');
  await saveScreenshot(office, 'dashboard', 'On the road');

  await pressButton(office, new RegExp(TEST_LOGINS.nilda.name));
  await saveScreenshot(office, 'route', 'Optimize');
  await pressButton(office, 'Back');

  await captureReceiving(office);

  await openMenuItem(office, 'Settlements');
  await pressButton(office, new RegExp(TEST_LOGINS.luis.name));
  await saveScreenshot(office, 'settlement', 'Close settlement');

  const driver = await openPhone(browser, 'luis', 'es');
  await saveScreenshot(driver, 'my-route', 'Próxima parada');
}

runScript(async () => {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    await captureScreens(browser);
  } finally {
    await browser.close();
  }
});
