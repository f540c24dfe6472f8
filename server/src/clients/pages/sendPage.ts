import {fileURLToPath} from 'node:url';
import type {Locale} from '@tramo/domain';
import {Eta} from 'eta';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import {ICON_PATHS, type Banner, type Link} from './pageParts.ts';
import {PAGE_TEXT} from './text/pageText.ts';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'self'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'; base-uri 'none'";

const eta = new Eta({
  views: fileURLToPath(new URL('templates', import.meta.url)),
  cache: true,
  rmWhitespace: true,
});

export const serveAssets = express.static(
  fileURLToPath(new URL('assets', import.meta.url)),
  {maxAge: '1h'},
);

export interface PageView {
  title: string;
  subtitle?: string;
  banner?: Banner;
}

interface PageFrame {
  locale: Locale;
  header: {
    title: string;
    subtitle?: string;
    tabs?: (Link & {isCurrent: boolean})[];
  };
}

export function setPageHeaders(
  referrerPolicy: 'no-referrer' | 'same-origin',
): RequestHandler {
  return (_request, response, next) => {
    response.set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      'Referrer-Policy': referrerPolicy,
      'X-Robots-Tag': 'noindex',
    });
    next();
  };
}

/** Leaves out the parameters without a value. */
export function buildQueryString(query: Request['query']): string {
  const entries = Object.entries(query).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  return `?${new URLSearchParams(entries).toString()}`;
}

export function sendPage<View extends PageView>(
  response: Response,
  frame: PageFrame,
  template: string,
  view: View,
): void {
  const otherLocale = frame.locale === 'es' ? 'en' : 'es';
  response.type('html').send(
    eta.render(template, {
      ...frame,
      ...view,
      text: PAGE_TEXT[frame.locale],
      iconPaths: ICON_PATHS,
      otherLocale,
      otherLocaleHref: buildQueryString({
        ...response.req.query,
        locale: otherLocale,
      }),
    }),
  );
}
