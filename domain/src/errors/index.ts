export * from './DomainError.ts';
export * from './errorCatalog.ts';
export * from './validation.ts';
