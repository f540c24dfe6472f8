import {BILLING_FIELDS, type BillingDetails} from '@tramo/domain';
import type {Content} from 'pdfmake/interfaces.js';
import {PDF_COLORS} from '../../../platform/documents/pdfStyle.ts';
import type {DocumentText} from './documentText.ts';

/** The other fields explain themselves. */
const LABELED_FIELDS = ['taxNumber', 'terms'];

export function buildBillingBlock(
  details: BillingDetails | null,
  text: DocumentText,
): Content {
  if (!details) {
    return [];
  }
  return {
    stack: BILLING_FIELDS.filter(field => details[field]).map(field =>
      LABELED_FIELDS.includes(field)
        ? `${text.billing[field]}: ${details[field]}`
        : details[field],
    ),
    color: PDF_COLORS.muted,
    lineHeight: 1.15,
    marginTop: 4,
  };
}

/** Returns a worksheet row with the label and the value of each field that is set. */
export function buildBillingRows(
  details: BillingDetails | null,
  text: DocumentText,
): string[][] {
  return BILLING_FIELDS.flatMap(field =>
    details?.[field] ? [[text.billing[field], details[field]]] : [],
  );
}
