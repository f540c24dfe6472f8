import {expect, test} from '@playwright/test';
import {PORTAL_LOGIN, TEST_PASSWORD} from '../../dev/sample/testLogins.ts';

const LAYOUTS = [
  {
    name: 'a Spanish phone',
    locale: 'es-PR',
    viewport: {width: 360, height: 740},
  },
  {
    name: 'an English desktop',
    locale: 'en-US',
    viewport: {width: 1280, height: 800},
  },
];

async function expectFinishedPage(page, locale) {
  await expect(page.getByRole('heading', {level: 1})).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute(
    'lang',
    locale.slice(0, 2),
  );
  await expect(page.getByRole('banner')).toHaveCSS(
    'background-color',
    'rgb(23, 72, 143)',
  );
  await expect(page.locator('html')).toHaveJSProperty(
    'scrollWidth',
    page.viewportSize().width,
  );
  await expect(page.locator('script')).toHaveCount(0);
}

function openPortal(page) {
  return page.goto(`${test.info().config.metadata.serverUrl}/portal`);
}

async function signIn(page) {
  await openPortal(page);
  await page.getByLabel(/Email|Correo/).fill(PORTAL_LOGIN.email);
  await page.getByLabel(/Password|Contraseña/).fill(TEST_PASSWORD);
  await page.getByRole('button').click();
  await page.getByRole('navigation').waitFor();
}

for (const {name, locale, viewport} of LAYOUTS) {
  test.describe(name, () => {
    // Chromium takes longer to open a window than these tests take, so they share one.
    let page;
    test.beforeAll(async ({browser}) => {
      page = await browser.newPage({locale, viewport});
      await signIn(page);
    });
    test.beforeEach(() => openPortal(page));
    test.afterAll(() => page.close());

    test('every tab of the portal fits the screen', async () => {
      for (const tab of await page
        .getByRole('navigation')
        .getByRole('link')
        .all()) {
        await tab.click();

        await expect(tab).toHaveAttribute('aria-current', 'true');
        await expectFinishedPage(page, locale);
      }
    });

    test("a shipment on the way leads to its recipient's arrival range", async () => {
      await page
        .getByRole('link', {name: /^\d+ (On the way|En camino)$/})
        .click();
      await page.getByRole('listitem').first().click();
      await expectFinishedPage(page, locale);
      await page
        .getByRole('link', {name: /recipient's page|página del destinatario/})
        .click();

      await expect(page.getByText(/^(between|entre) \d/)).toBeVisible();
      await expectFinishedPage(page, locale);
    });

    test("a day's proofs download as one file", async () => {
      await page.getByRole('link', {name: /^(Proofs|Pruebas)$/}).click();
      const download = page.waitForEvent('download');
      await page
        .getByRole('link', {name: /Download all|Descargar todas/})
        .click();

      expect(await (await download).failure()).toBeNull();
    });

    test('an uploaded file is in review', async () => {
      await page
        .getByRole('link', {name: /Upload a file|Subir archivo/})
        .click();
      await page
        .getByLabel(/CSV/)
        .setInputFiles('dev/sample/files/tienda-orders-export.csv');
      await page
        .getByRole('button', {name: /Send the file|Enviar archivo/})
        .click();

      await expect(page.getByRole('status')).toContainText(
        /In review|En revisión/,
      );
      await expectFinishedPage(page, locale);
    });
  });
}

test('the chosen language stays on the next page', async ({page}) => {
  await signIn(page);
  await page.getByRole('link', {name: 'Español'}).click();
  await page.getByRole('link', {name: 'Prefacturas'}).click();

  await expect(page.getByRole('heading', {name: 'Prefacturas'})).toBeVisible();
});
