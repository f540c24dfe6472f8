import {toNestErrors} from '@hookform/resolvers';
import {
  classifyIssue,
  convertToUnit,
  SYSTEM_UNITS,
  type UnitSystem,
} from '@tramo/domain';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useFormatters} from '../i18n/useFormatters';

/** Returns the options of a refinement whose `text` is already in the user's language. */
export function createUserMessage(text: string): {
  params: {userMessage: string};
} {
  return {params: {userMessage: text}};
}

/** A schema states the limits of a field such as `weightLb` or `maxVolumeFt3` in the stored unit. */
function convertLimit(
  limit: number,
  fieldName: string,
  unitSystem: UnitSystem,
): number {
  const [, unit] =
    Object.entries(SYSTEM_UNITS[unitSystem]).find(([measure]) =>
      fieldName.toLowerCase().endsWith(measure.toLowerCase()),
    ) ?? [];
  return unit ? Math.floor(convertToUnit(limit, unit)) : limit;
}

/** Returns a form that `schema` validates. The schema's own messages are for API clients, and are never shown. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useTranslation();
  const {unitSystem} = useFormatters();

  function translateIssue(issue: z.core.$ZodIssue): string {
    if (issue.code === 'custom' && issue.params?.userMessage) {
      return String(issue.params.userMessage);
    }
    const {code, limit} = classifyIssue(issue);
    return t(`validation.${code}`, {
      limit: limit && convertLimit(limit, issue.path.join('.'), unitSystem),
    });
  }

  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values, _context, options) {
      const result = schema.safeParse(values, {reportInput: true});
      if (result.success) {
        return {values: result.data, errors: {}};
      }
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errorsByPath[issue.path.join('.')] ??= {
          type: issue.code,
          message: translateIssue(issue),
        };
      }
      return {values: {}, errors: toNestErrors(errorsByPath, options)};
    },
  });
}
