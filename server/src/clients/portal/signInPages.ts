import {credentialsSchema, DomainError, PORTAL_PATH} from '@tramo/domain';
import type {Request, Response} from 'express';
import {z} from 'zod';
import {signIn} from '../../accounts/sessions/signIn.ts';
import {signOut} from '../../accounts/sessions/signOut.ts';
import type {ServerDependencies} from '../../platform/context.ts';
import type {Banner} from '../pages/pageParts.ts';
import {selectLocale} from '../pages/selectLocale.ts';
import {sendPage} from '../pages/sendPage.ts';
import {PAGE_TEXT} from '../pages/text/pageText.ts';
import {readForm, reportRefusal} from './forms.ts';
import {
  findPortalSession,
  getCookieOptions,
  readSessionToken,
  SESSION_COOKIE,
} from './portalSession.ts';

const typedEmailSchema = z.object({email: z.string()}).catch({email: ''});

export function showSignIn(
  request: Request,
  response: Response,
  banner?: Banner,
): void {
  const locale = selectLocale(request);
  const text = PAGE_TEXT[locale].account;
  sendPage(
    response,
    {locale, header: {title: 'Tramo', subtitle: text.portal}},
    'signIn',
    {
      title: text.signIn,
      email: typedEmailSchema.parse(request.body).email,
      banner,
    },
  );
}

async function startSession(
  dependencies: ServerDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const credentials = await readForm(credentialsSchema, request, response);
  const {refreshToken, user} = await signIn(
    dependencies,
    credentials,
    request.ip ?? '',
    'portal',
  );
  if (!(await findPortalSession(dependencies, refreshToken))) {
    await signOut(dependencies, refreshToken);
    throw new DomainError(
      'account_disabled',
      `The client of user ${user.id} is inactive`,
    );
  }
  response
    .cookie(
      SESSION_COOKIE,
      refreshToken,
      getCookieOptions(dependencies, request),
    )
    .redirect(303, PORTAL_PATH);
}

export async function submitSignIn(
  dependencies: ServerDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    await dependencies.requestLimiter.admitRequest(request.ip ?? '', () =>
      startSession(dependencies, request, response),
    );
  } catch (error) {
    showSignIn(
      request,
      response,
      reportRefusal(response, PAGE_TEXT[selectLocale(request)], error),
    );
  }
}

export async function submitSignOut(
  dependencies: ServerDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  await signOut(dependencies, readSessionToken(request));
  response
    .clearCookie(SESSION_COOKIE, getCookieOptions(dependencies, request))
    .redirect(303, `${PORTAL_PATH}/sign-in`);
}
