import type {DomainError} from '@tramo/domain';
import type {ErrorRequestHandler} from 'express';
import {createErrorHandler} from '../../platform/http/errorMiddleware.ts';
import type {Link} from './pageParts.ts';
import {selectLocale} from './selectLocale.ts';
import {sendPage} from './sendPage.ts';
import {PAGE_TEXT, type PageText} from './text/pageText.ts';

interface ErrorView {
  title: string;
  message: string;
  link?: Link;
}

/** Of `details` it shows only the limit, because the others can name another client. */
export function describeError(
  text: PageText,
  {code, details}: DomainError,
): string {
  const messages: Partial<Record<DomainError['code'], string>> = text.errors;
  return (messages[code] ?? text.errors.internal_error).replace(
    '{limit}',
    String(details.limit ?? details.limitMb),
  );
}

export function createErrorPageHandler(
  buildView: (text: PageText, error: DomainError) => ErrorView,
): ErrorRequestHandler {
  return createErrorHandler((response, error) => {
    const locale = selectLocale(response.req);
    sendPage(
      response,
      {locale, header: {title: 'Tramo'}},
      'error',
      buildView(PAGE_TEXT[locale], error),
    );
  });
}
