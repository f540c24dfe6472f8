import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';

export const PRINTER_DPIS = [203, 300] as const;
export const printerDpiSchema = z.literal(PRINTER_DPIS);
export type PrinterDpi = z.output<typeof printerDpiSchema>;

export const zplLabelSchema = z.object({boxId: idSchema, zpl: z.string()});
export type ZplLabel = z.output<typeof zplLabelSchema>;
