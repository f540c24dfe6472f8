import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {createRecordEndpoints} from './createRecordEndpoints.ts';

const instructionSchema = z
  .object({
    id: idSchema,
    label: nameSchema,
    requirePhoto: z.boolean(),
    requireSignature: z.boolean(),
    requireScan: z.boolean(),
    active: z.boolean(),
  })
  .meta({id: 'Instruction'});
export type Instruction = z.output<typeof instructionSchema>;

const newInstructionSchema = z.object({
  label: nameSchema,
  requirePhoto: z.boolean().default(false),
  requireSignature: z.boolean().default(false),
  requireScan: z.boolean().default(false),
  active: z.boolean().default(true),
});

export const instructionEndpoints = {
  list: {
    method: 'get',
    path: '/instructions',
    summary: 'List delivery instructions by label',
    permission: 'readSettings',
    query: pageQuerySchema,
    response: createPageSchema(instructionSchema),
  },
  create: {
    method: 'post',
    path: '/instructions',
    summary: 'Create a delivery instruction',
    permission: 'editSettings',
    body: newInstructionSchema,
    status: 201,
    response: instructionSchema,
  },
  ...createRecordEndpoints(
    '/instructions/:id',
    'delivery instruction',
    instructionSchema,
    instructionSchema.omit({id: true}).partial(),
  ),
} as const satisfies EndpointGroup;
