import type {z} from 'zod';
import {DomainError} from './DomainError.ts';

const MAX_REPORTED_ISSUES = 20;

export const VALIDATION_CODES = [
  'required',
  'invalid',
  'invalid_email',
  'not_a_number',
  'not_an_integer',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
] as const;
export type ValidationCode = (typeof VALIDATION_CODES)[number];

interface ValidationProblem {
  code: ValidationCode;
  limit?: number;
}

/** Reduces a zod issue to a code that the app translates. */
export function classifyIssue(
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): ValidationProblem {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return {code: 'required'};
  }
  switch (issue.code) {
    case 'too_small':
      return {
        code: issue.origin === 'string' ? 'too_short' : 'too_small',
        limit: Number(issue.minimum),
      };
    case 'too_big':
      return {
        code: issue.origin === 'string' ? 'too_long' : 'too_big',
        limit: Number(issue.maximum),
      };
    case 'invalid_format':
      return {code: issue.format === 'email' ? 'invalid_email' : 'invalid'};
    case 'invalid_type':
      if (issue.expected === 'int') {
        return {code: 'not_an_integer'};
      }
      return {code: issue.expected === 'number' ? 'not_a_number' : 'invalid'};
    default:
      return {code: 'invalid'};
  }
}

/** Parses one part of a request, or throws `invalid_request` with the names of the invalid fields. */
export function parseRequestPart<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  partName: string,
): Output {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => ({
      field: issue.path.join('.') || partName,
      ...classifyIssue(issue),
      message: issue.message,
    }));
  const description = issues
    .map(issue => `${issue.field}: ${issue.message}`)
    .join('; ');
  throw new DomainError(
    'invalid_request',
    `Invalid request ${partName}. ${description}`,
    {
      fields: issues.map(issue => issue.field),
      issues,
    },
  );
}
