import type {SampleCompany} from './seedCompany.ts';

export const seedExceptions: (company: SampleCompany) => Promise<void> = () =>
  Promise.resolve();
