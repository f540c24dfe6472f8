import type {Company, Locale} from '@tramo/domain';
import type {Content, CustomTableLayout} from 'pdfmake/interfaces.js';
import {
  getLocaleTag,
  PDF_COLORS,
} from '../../../platform/documents/pdfStyle.ts';
import {renderPdf} from '../../../platform/documents/renderPdf.ts';
import type {StoredImage} from '../../media/readMediaFile.ts';
import {createImageDataUrl} from './createImageDataUrl.ts';
import type {ProofPdfText} from './proofPdfText.ts';

// The layout that a proof and a handover's receipt share.

const PAGE_MARGIN = 48;
const IMAGE_SIZE: [number, number] = [250, 230];

export const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0.5,
  hLineColor: () => PDF_COLORS.border,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingTop: () => 5,
  paddingBottom: () => 5,
};

export interface EvidenceDocument {
  locale: Locale;
  company: Company;
}

interface EvidencePage {
  title: string;
  subtitle: string;
  /** Says that the document is not valid. */
  warning: string | null;
  content: Content;
  footer: string;
}

export function formatTimestamp(
  timestamp: string,
  {locale, company}: EvidenceDocument,
): string {
  return (
    new Intl.DateTimeFormat(getLocaleTag(locale, company.country), {
      dateStyle: 'long',
      timeStyle: 'long',
      timeZone: company.timeZone,
    })
      .format(new Date(timestamp))
      // Roboto lacks the narrow no-break space that precedes AM and PM.
      .replace(/\s/g, ' ')
  );
}

/** Leaves out the rows without a value. */
export function buildDetailTable(
  rows: [label: string, value: string | null][],
): Content {
  return {
    table: {
      widths: [140, 364],
      body: rows.flatMap(([label, value]) =>
        value ? [[{text: label, color: PDF_COLORS.muted}, {text: value}]] : [],
      ),
    },
    layout: TABLE_LAYOUT,
    margin: [0, 18],
  };
}

export async function buildImageColumns(
  image: StoredImage | null,
  label: string,
  text: ProofPdfText,
): Promise<Content[]> {
  if (!image) {
    return [];
  }
  const dataUrl = await createImageDataUrl(image);
  return [
    [
      {text: label, color: PDF_COLORS.muted, marginBottom: 6},
      dataUrl
        ? {image: dataUrl, fit: IMAGE_SIZE}
        : {text: text.unreadableImage, italics: true},
    ],
  ];
}

export function renderEvidence(
  {locale, company}: EvidenceDocument,
  {title, subtitle, warning, content, footer}: EvidencePage,
): Promise<Uint8Array> {
  return renderPdf({
    info: {title: `${title} ${subtitle}`},
    language: locale,
    pageSize: 'LETTER',
    pageMargins: PAGE_MARGIN,
    defaultStyle: {fontSize: 11, color: PDF_COLORS.text},
    content: [
      {text: company.name, fontSize: 13, bold: true, color: PDF_COLORS.muted},
      {text: title, fontSize: 24, bold: true, color: PDF_COLORS.brand},
      {text: subtitle, fontSize: 16, bold: true},
      warning
        ? {
            text: warning,
            fontSize: 14,
            bold: true,
            color: PDF_COLORS.danger,
            marginTop: 8,
          }
        : [],
      content,
    ],
    footer: {
      text: footer,
      fontSize: 8,
      color: PDF_COLORS.muted,
      margin: [PAGE_MARGIN, 12],
    },
  });
}
