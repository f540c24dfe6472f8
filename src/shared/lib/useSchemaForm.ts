import {zodResolver} from '@hookform/resolvers/zod';
import {classifyIssue} from '@tramo/domain';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

/** Returns a form that `schema` validates, with messages in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useTranslation();

  function translateIssue(issue: z.core.$ZodRawIssue): string {
    const {code, limit} = classifyIssue(issue);
    return t(`validation.${code}`, {limit});
  }

  return useForm({
    defaultValues,
    resolver: zodResolver(schema, {error: translateIssue}),
  });
}
