import {promisify} from 'node:util';
import {DomainError, ERROR_CATALOG, parseRequestPart} from '@tramo/domain';
import express, {type Request, type Response} from 'express';
import type {z} from 'zod';
import {describeError} from '../pages/errorPages.ts';
import type {Banner} from '../pages/pageParts.ts';
import type {PageText} from '../pages/text/pageText.ts';

const parseForm = promisify(express.urlencoded({limit: '10kb'}));

/** A browser sends an empty field as an empty string, which here counts as absent. */
export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  fields: unknown,
): Fields {
  const entries = Object.entries(fields ?? {}).filter(
    ([, value]) => value !== '',
  );
  return parseRequestPart(schema, Object.fromEntries(entries), 'form');
}

export async function readForm<Fields>(
  schema: z.ZodType<Fields>,
  request: Request,
  response: Response,
): Promise<Fields> {
  try {
    await parseForm(request, response);
  } catch {
    throw new DomainError(
      'invalid_request',
      'The body is not a URL-encoded form of at most 10 KB',
    );
  }
  return parseFields(schema, request.body);
}

/** Sets the status of a refused form, and returns what to show above it. It rethrows any other error. */
export function reportRefusal(
  response: Response,
  text: PageText,
  error: unknown,
): Banner {
  if (!(error instanceof DomainError)) {
    throw error;
  }
  response.status(ERROR_CATALOG[error.code]);
  return {tone: 'danger', icon: 'alert', title: describeError(text, error)};
}
