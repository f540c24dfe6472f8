import {localeQuerySchema, PORTAL_PATH} from '@tramo/domain';
import cookieParser from 'cookie-parser';
import {Router, type RequestHandler} from 'express';
import type {ServerDependencies} from '../../platform/context.ts';
import {rejectUnknownPath} from '../../platform/http/errorMiddleware.ts';
import {createErrorPageHandler, describeError} from '../pages/errorPages.ts';
import {setPageHeaders} from '../pages/sendPage.ts';
import {accountPages} from './accountPages.ts';
import {invoicePages} from './invoicePages.ts';
import {manifestPages} from './manifestPages.ts';
import {servePortalPage} from './portalPage.ts';
import {assertSameOrigin, getCookieOptions} from './portalSession.ts';
import {proofPages} from './proofPages.ts';
import {shipmentListPages} from './shipmentListPages.ts';
import {shipmentPages} from './shipmentPages.ts';
import {showSignIn, submitSignIn, submitSignOut} from './signInPages.ts';
import {uploadPages} from './uploadPages.ts';

const LOCALE_COOKIE_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

/** Every page that needs a session. */
export const portalPages = [
  ...accountPages,
  ...invoicePages,
  ...manifestPages,
  ...proofPages,
  ...shipmentListPages,
  ...shipmentPages,
  ...uploadPages,
];

function checkFormOrigins(dependencies: ServerDependencies): RequestHandler {
  return (request, _response, next) => {
    if (request.method === 'POST') {
      assertSameOrigin(dependencies, request);
    }
    next();
  };
}

function storeChosenLocale(dependencies: ServerDependencies): RequestHandler {
  return (request, response, next) => {
    const locale = localeQuerySchema.safeParse(request.query).data?.locale;
    if (locale) {
      response.cookie('locale', locale, {
        ...getCookieOptions(dependencies, request),
        maxAge: LOCALE_COOKIE_LIFETIME_MS,
      });
    }
    next();
  };
}

export function createPortalRouter(dependencies: ServerDependencies): Router {
  const router = Router()
    // Under `no-referrer`, a browser would submit the portal's own forms with `Origin: null`.
    .use(
      setPageHeaders('same-origin'),
      cookieParser(),
      checkFormOrigins(dependencies),
      storeChosenLocale(dependencies),
    )
    .get('/sign-in', (request, response) => showSignIn(request, response))
    .post('/sign-in', (request, response) =>
      submitSignIn(dependencies, request, response),
    )
    .post('/sign-out', (request, response) =>
      submitSignOut(dependencies, request, response),
    );

  for (const page of portalPages) {
    router[page.method](page.path, (request, response) =>
      servePortalPage(dependencies, page, request, response),
    );
  }

  return router.use(
    rejectUnknownPath,
    createErrorPageHandler((text, error) => ({
      title: text.errorTitle,
      message: describeError(text, error),
      link: {label: text.backToPortal, href: PORTAL_PATH},
    })),
  );
}
