import {expect, test} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/sample/testLogins.ts';
import {createPreviewPhone} from './previewPhone.ts';

test("the preview's scan field does not lose the focus after Enter", async ({
  page,
}) => {
  const phone = createPreviewPhone(page);
  await phone.openInEnglish();
  await phone.signIn(TEST_LOGINS.dispatcher);
  await phone.openMenuItem('Receiving');
  await expect(phone.scanField).toBeFocused();
  const blurEvents = await phone.scanField.evaluateHandle(input => {
    const events = [];
    input.addEventListener('blur', event => events.push(event.type));
    return events;
  });

  await phone.scanCodes(['UNKNOWN-1']);
  await phone.expectText('UNKNOWN-1');

  expect(await blurEvents.jsonValue()).toEqual([]);
});
