import {MIN_PASSWORD_LENGTH, passwordChangeSchema} from '@tramo/domain';
import {z} from 'zod';
import {changePassword} from '../../accounts/sessions/changePassword.ts';
import type {Banner} from '../pages/pageParts.ts';
import {readForm, reportRefusal} from './forms.ts';
import {
  sendPortalPage,
  type PortalPage,
  type PortalRequest,
} from './portalPage.ts';
import {readSessionToken} from './portalSession.ts';

const passwordFormSchema = passwordChangeSchema.extend({
  repeatedPassword: z.string(),
});

function showAccount(portalRequest: PortalRequest, banner?: Banner): void {
  const {name, email} = portalRequest.user;
  sendPortalPage(portalRequest, 'account', 'account', {
    title: name,
    subtitle: email,
    banner,
    minPasswordLength: MIN_PASSWORD_LENGTH,
  });
}

async function applyPasswordForm({
  context,
  format: {text},
  request,
  response,
}: PortalRequest): Promise<Banner> {
  const {repeatedPassword, ...change} = await readForm(
    passwordFormSchema,
    request,
    response,
  );
  if (repeatedPassword !== change.newPassword) {
    response.status(400);
    return {
      tone: 'danger',
      icon: 'alert',
      title: text.account.passwordMismatch,
    };
  }
  await changePassword(
    context,
    {...change, refreshToken: readSessionToken(request)},
    request.ip ?? '',
  );
  return {tone: 'success', icon: 'check', title: text.account.passwordChanged};
}

async function submitPassword(portalRequest: PortalRequest): Promise<void> {
  const {response, format} = portalRequest;
  const banner = await applyPasswordForm(portalRequest).catch(
    (error: unknown) => reportRefusal(response, format.text, error),
  );
  showAccount(portalRequest, banner);
}

export const accountPages: PortalPage[] = [
  {method: 'get', path: '/account', handleRequest: showAccount},
  {method: 'post', path: '/account', handleRequest: submitPassword},
];
