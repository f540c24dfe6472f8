import {z} from 'zod';
import type {Locale} from '../accounts/company.ts';
import {getElement} from '../common/collections.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {createRecordEndpoints} from './createRecordEndpoints.ts';

/** The lists are in the same order. */
export const DEFAULT_FAILURE_REASONS: Record<Locale, string[]> = {
  en: [
    'Nobody home',
    'Wrong address',
    'Refused by the recipient',
    'Business closed',
    'No access',
    'Damaged package',
  ],
  es: [
    'No hay nadie',
    'Dirección incorrecta',
    'Rechazado por el destinatario',
    'Negocio cerrado',
    'Sin acceso',
    'Paquete dañado',
  ],
};

/** Returns a built-in reason in `locale`, and any other text as it was written. */
export function translateFailureReason(label: string, locale: Locale): string {
  const index = Object.values(DEFAULT_FAILURE_REASONS)
    .find(labels => labels.includes(label))
    ?.indexOf(label);
  return index === undefined
    ? label
    : getElement(DEFAULT_FAILURE_REASONS[locale], index);
}

/** What follows a failure: the shipment is routed again, or waits in Review. */
export const NEXT_STEPS = ['retry', 'hold'] as const;

const failureReasonSchema = z
  .object({
    id: idSchema,
    label: nameSchema,
    active: z.boolean(),
    nextStep: z.enum(NEXT_STEPS),
  })
  .meta({id: 'FailureReason'});
export type FailureReason = z.output<typeof failureReasonSchema>;

const newFailureReasonSchema = z.object({
  label: nameSchema,
  active: z.boolean().default(true),
  nextStep: z.enum(NEXT_STEPS).default('retry'),
});

export const failureReasonEndpoints = {
  list: {
    method: 'get',
    path: '/failure-reasons',
    summary: 'List failure reasons, oldest first',
    permission: 'readRoutes',
    query: pageQuerySchema,
    response: createPageSchema(failureReasonSchema),
  },
  create: {
    method: 'post',
    path: '/failure-reasons',
    summary: 'Create a failure reason',
    permission: 'editSettings',
    body: newFailureReasonSchema,
    status: 201,
    response: failureReasonSchema,
  },
  ...createRecordEndpoints(
    '/failure-reasons/:id',
    'failure reason',
    failureReasonSchema,
    failureReasonSchema.omit({id: true}).partial(),
  ),
} as const satisfies EndpointGroup;
