import {z} from 'zod';
import type {Permission} from '../accounts/permissions.ts';
import type {Endpoint} from '../common/endpoint.ts';
import {idParamsSchema} from '../common/schemas.ts';

/** `deleted` is false when other records refer to this one, so that it was deactivated instead. */
export type DeletionResult<Item> = Item & {deleted: boolean};

interface RecordEndpoint<Response> extends Pick<
  Endpoint,
  'method' | 'path' | 'summary'
> {
  permission: Permission;
  params: typeof idParamsSchema;
  response: z.ZodType<Response>;
}

export interface RecordEndpoints<Item, Changes extends z.ZodType = z.ZodType> {
  get: RecordEndpoint<Item>;
  update: RecordEndpoint<Item> & {body: Changes};
  delete: RecordEndpoint<DeletionResult<Item>>;
}

/** Declares GET, PATCH and DELETE on `path` for one kind of settings record. */
export function createRecordEndpoints<Item, Changes extends z.ZodType>(
  path: string,
  resource: string,
  itemSchema: z.ZodType<Item>,
  changesSchema: Changes,
): RecordEndpoints<Item, Changes> {
  const target = {path, params: idParamsSchema};
  return {
    get: {
      ...target,
      method: 'get',
      summary: `Read one ${resource}`,
      permission: 'readSettings',
      response: itemSchema,
    },
    update: {
      ...target,
      method: 'patch',
      summary: `Change one ${resource}`,
      permission: 'editSettings',
      body: changesSchema,
      response: itemSchema,
    },
    delete: {
      ...target,
      method: 'delete',
      summary: `Delete one ${resource}, or deactivate it when other records refer to it`,
      permission: 'editSettings',
      response: itemSchema.and(z.object({deleted: z.boolean()})),
    },
  };
}
