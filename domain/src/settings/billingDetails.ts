import {z} from 'zod';
import {emailSchema} from '../accounts/user.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createTextSchema,
  idParamsSchema,
  phoneSchema,
} from '../common/schemas.ts';

/** What a settlement's documents print about the company or a client. A blank field is not printed. */
export const billingDetailsSchema = z
  .object({
    legalName: createTextSchema(120),
    address: createTextSchema(300),
    taxNumber: createTextSchema(40),
    phone: phoneSchema,
    email: emailSchema.or(createTextSchema(0)),
    terms: createTextSchema(300),
  })
  .meta({id: 'BillingDetails'});
export type BillingDetails = z.output<typeof billingDetailsSchema>;

export const BILLING_FIELDS = billingDetailsSchema.keyof().options;

export const NO_BILLING_DETAILS: BillingDetails = {
  legalName: '',
  address: '',
  taxNumber: '',
  phone: '',
  email: '',
  terms: '',
};

/** Returns what is stored for `details`: null when every field is blank. */
export function getStoredBillingDetails(
  details: BillingDetails,
): BillingDetails | null {
  return BILLING_FIELDS.some(field => details[field]) ? details : null;
}

export const billingDetailsEndpoints = {
  getForCompany: {
    method: 'get',
    path: '/company/billing-details',
    summary: "Read the company's billing details",
    permission: 'readSettings',
    response: billingDetailsSchema,
  },
  updateForCompany: {
    method: 'patch',
    path: '/company/billing-details',
    summary:
      "Change the company's billing details; closed settlements keep theirs",
    permission: 'editSettings',
    body: billingDetailsSchema.partial(),
    response: billingDetailsSchema,
  },
  getForClient: {
    method: 'get',
    path: '/clients/:id/billing-details',
    summary: "Read a client's billing details",
    permission: 'readSettings',
    params: idParamsSchema,
    response: billingDetailsSchema,
  },
  updateForClient: {
    method: 'patch',
    path: '/clients/:id/billing-details',
    summary:
      "Change a client's billing details; closed settlements keep theirs",
    permission: 'editSettings',
    params: idParamsSchema,
    body: billingDetailsSchema.partial(),
    response: billingDetailsSchema,
  },
} as const satisfies EndpointGroup;
