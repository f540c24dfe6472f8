export * from './changeMessage.ts';
