import {expect} from '@playwright/test';
import {
  BUNDLE_TIMEOUT_MS,
  fillCredentials,
} from '../../dev/server/previewActions.ts';

/** Returns the actions of a user on the preview's phone, in English. */
export function createPreviewPhone(page) {
  const screen = page.getByTestId('phone');
  const scanField = screen.getByRole('textbox', {name: 'Scan or type a code'});

  function pressControl(role, name) {
    return screen.getByRole(role, {name, exact: true}).click();
  }

  async function openMenuItem(name) {
    await pressControl('button', 'Open menu');
    await pressControl('menuitem', name);
  }

  return {
    screen,
    scanField,
    panel: page.getByRole('complementary'),
    pressControl,
    openMenuItem,
    pressButton: name => pressControl('button', name),
    expectText: text =>
      expect(
        screen.getByText(text).filter({visible: true}).first(),
      ).toBeVisible(),
    async openInEnglish() {
      await page.goto('/', {timeout: BUNDLE_TIMEOUT_MS});
      // An explicit choice of English overrides the sample company's Spanish.
      await pressControl('button', 'Cambiar a español');
      await pressControl('button', 'Switch to English');
    },
    async selectOption(fieldName, optionName) {
      await pressControl('button', fieldName);
      await pressControl('radio', optionName);
    },
    async signIn({email}) {
      await fillCredentials(screen, email);
      await pressControl('button', 'Sign in');
    },
    async signOut() {
      await openMenuItem('Settings');
      await pressControl('button', 'Sign out');
      await screen
        .getByRole('dialog')
        .getByRole('button', {name: 'Sign out'})
        .click();
    },
    /** Types into the focused element, as a keyboard-wedge scanner does. */
    async scanCodes(codes) {
      await expect(scanField).toBeFocused();
      for (const code of codes) {
        await page.keyboard.type(`${code}\n`);
      }
    },
    async drawSignature() {
      const pad = screen.getByLabel('Sign with a finger');
      await pad.hover({position: {x: 40, y: 100}});
      await page.mouse.down();
      for (const [x, y] of [
        [90, 40],
        [140, 120],
        [260, 60],
      ]) {
        await pad.hover({position: {x, y}});
      }
      await page.mouse.up();
    },
  };
}
