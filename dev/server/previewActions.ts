import type {Locator} from '@playwright/test';
import {TEST_PASSWORD} from '../sample/testLogins.ts';

// What scripts do on the phone screen of the preview, in English.

export const PHONE_VIEWPORT = {width: 390, height: 844};
/** Metro builds the preview on its first request. */
export const BUNDLE_TIMEOUT_MS = 240_000;

export function pressButton(
  screen: Locator,
  name: string | RegExp,
): Promise<void> {
  return screen.getByRole('button', {name, exact: true}).first().click();
}

export async function openMenuItem(
  screen: Locator,
  name: string,
): Promise<void> {
  await pressButton(screen, 'Open menu');
  await screen.getByRole('menuitem', {name}).click();
}

export async function fillCredentials(
  screen: Locator,
  email: string,
): Promise<void> {
  await screen.getByLabel('Email').fill(email);
  await screen.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
}
