import path from 'node:path';
import {unescape} from 'node:querystring';
import type {Readable, Writable} from 'node:stream';
import {promisify} from 'node:util';
import {
  createTextSchema,
  DomainError,
  parseRequestPart,
  type Endpoint,
  type EndpointRequest,
} from '@tramo/domain';
import express, {type Request, type Response} from 'express';
import multer from 'multer';
import {z} from 'zod';
import type {MediaStore} from '../createMediaStore.ts';
import {isStorageUnavailable} from '../isStorageUnavailable.ts';
import {pipeWithRoundRobin} from './pipeWithRoundRobin.ts';

declare module 'multer' {
  /** The type definitions lag behind multer's documented options. */
  interface Options {
    streamHandler?: (request: Readable, parser: Writable) => void;
  }
}

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_JSON_BYTES = BYTES_PER_MEGABYTE;

const fileSchema = z.object({
  name: createTextSchema(255),
  path: z.string(),
});

export interface UploadedFile {
  name: string;
  /** A temporary file, which exists until the request ends. */
  path: string;
}

export type ParsedRequest<E extends Endpoint> = EndpointRequest<E> & {
  clientAddress: string;
} & (E extends {maxFileBytes: number} ? {file: UploadedFile} : unknown);

export function readBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

/** Reads the body, and validates each part of the request with the endpoint's schemas. */
export async function readRequest<E extends Endpoint>(
  endpoint: E,
  request: Request,
  response: Response,
  mediaStore: MediaStore,
): Promise<ParsedRequest<E>> {
  const {params, query, body, maxFileBytes} = endpoint;
  let file: UploadedFile | undefined;
  if (maxFileBytes) {
    file = await readMultipartBody(request, response, maxFileBytes, mediaStore);
  } else if (body) {
    await readJsonBody(request, response);
  }
  return {
    params: params && parseRequestPart(params, request.params, 'params'),
    query: query && parseRequestPart(query, request.query, 'query'),
    body: body && parseRequestPart(body, request.body ?? {}, 'body'),
    file,
    clientAddress: request.ip ?? '',
  } as ParsedRequest<E>;
}

async function readJsonBody(
  request: Request,
  response: Response,
): Promise<void> {
  // Any Content-Type is read as JSON; otherwise a mislabeled body would be ignored without an error.
  const parseJson = promisify(
    express.json({limit: MAX_JSON_BYTES, type: () => true}),
  );
  try {
    await parseJson(request, response);
  } catch (error) {
    throw (error as {type?: string}).type === 'entity.too.large'
      ? new DomainError(
          'request_too_large',
          `The body exceeds maxBytes=${MAX_JSON_BYTES}`,
        )
      : new DomainError(
          'invalid_request',
          'The body is not a UTF-8 JSON object',
          {fields: ['body']},
        );
  }
}

export async function readMultipartBody(
  request: Request,
  response: Response,
  maxFileBytes: number,
  mediaStore: MediaStore,
): Promise<UploadedFile> {
  const temporaryPath = mediaStore.createTemporaryPath();
  const upload = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, done) =>
        done(null, path.dirname(temporaryPath)),
      filename: (_request, _file, done) =>
        done(null, path.basename(temporaryPath)),
    }),
    streamHandler: pipeWithRoundRobin,
    defParamCharset: 'utf8',
    limits: {fileSize: maxFileBytes, fields: 20, fieldSize: 10_000},
  });
  try {
    await promisify(upload.single('file'))(request, response);
  } catch (error) {
    if (isStorageUnavailable(error as Error)) {
      throw error;
    }
    throw error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
      ? new DomainError(
          'file_too_large',
          `The file exceeds maxFileBytes=${maxFileBytes}`,
          {limitMb: maxFileBytes / BYTES_PER_MEGABYTE},
        )
      : new DomainError(
          'invalid_request',
          'The body is not multipart form data with one part named file',
          {fields: ['file']},
        );
  }
  // React Native percent-encodes file names.
  const file = request.file && {
    name: unescape(request.file.originalname),
    path: request.file.path,
  };
  return parseRequestPart(fileSchema, file, 'file');
}
