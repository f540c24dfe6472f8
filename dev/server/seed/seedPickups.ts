import type {SampleCompany} from './seedCompany.ts';

export const seedPickups: (company: SampleCompany) => Promise<void> = () =>
  Promise.resolve();
