import {z} from 'zod';
import {createTextSchema} from '../common/schemas.ts';
import {shipmentFields} from '../shipments/shipment.ts';
import {columnMappingSchema, listMissingFields} from './importFields.ts';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The possible answers to each question that a file can leave open. */
export const QUESTION_CHOICES = {
  weightUnit: ['lb', 'kg', 'oz', 'g'],
  volumeUnit: ['ft3', 'm3', 'l', 'in3', 'cm3'],
  dateOrder: DATE_ORDERS,
} as const;

export const MAX_TYPE_WORD_COUNT = 20;
export const MAX_TYPE_WORD_LENGTH = 60;

/** Each answer applies only to the values that the file itself leaves open. */
export const importAnswersSchema = z
  .object({
    weightUnit: z.enum(QUESTION_CHOICES.weightUnit),
    volumeUnit: z.enum(QUESTION_CHOICES.volumeUnit),
    dateOrder: z.enum(DATE_ORDERS),
    /** The meaning of the client's own words in the type column. */
    typeWords: z
      .record(
        createTextSchema(MAX_TYPE_WORD_LENGTH).min(1),
        shipmentFields.type,
      )
      .refine(words => Object.keys(words).length <= MAX_TYPE_WORD_COUNT, {
        error: `Expected at most ${MAX_TYPE_WORD_COUNT} words`,
      }),
  })
  .partial();
export type ImportAnswers = z.output<typeof importAnswersSchema>;

/** The row's number as a spreadsheet shows it, or 0 for a file without a header. */
export const headerRowSchema = z.int().min(0);

const importQuestionSchema = z.object({
  name: z.enum(['weightUnit', 'volumeUnit', 'dateOrder']),
  header: z.string(),
  samples: z.array(z.string()),
});
export type ImportQuestion = z.output<typeof importQuestionSchema>;

export const importLayoutSchema = importAnswersSchema
  .omit({typeWords: true})
  .extend({
    columns: z.array(z.object({header: z.string(), sample: z.string()})),
    columnMapping: columnMappingSchema,
    /** The first titles and totals that were not read as rows. */
    omittedLines: z.array(z.string()),
    /** Equal for files that have the same headers. */
    layoutKey: z.string(),
    /** Absent from a batch of version 1.0.0. */
    headerRow: headerRowSchema.optional(),
    /** The rows that can be chosen as the header. */
    headerCandidates: z.array(z.object({row: z.int(), text: z.string()})),
    /** The number of data rows before the item lines of each order were merged. */
    lineCount: z.int(),
    /** What the file does not state. Each stays listed once it is answered. */
    questions: z.array(importQuestionSchema),
    /** The words of the type column that only a user can interpret. */
    ownTypeWords: z.array(
      z.object({word: z.string(), type: shipmentFields.type.nullable()}),
    ),
    /** Something was guessed that no user has checked for this client. */
    needsColumnCheck: z.boolean(),
  });
export type ImportLayout = z.output<typeof importLayoutSchema>;

/** Returns true when a required column or an answer is missing. */
export function isLayoutIncomplete(
  layout: Omit<ImportLayout, 'needsColumnCheck'>,
): boolean {
  return (
    listMissingFields(layout.columnMapping).length > 0 ||
    layout.questions.some(({name}) => !layout[name])
  );
}
