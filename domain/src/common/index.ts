export * from './collections.ts';
export * from './dates.ts';
export * from './endpoint.ts';
export * from './geography.ts';
export * from './random.ts';
export * from './schemas.ts';
export * from './text.ts';
