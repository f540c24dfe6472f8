import type {SampleCompany} from './seedCompany.ts';

export const seedPastWork: (company: SampleCompany) => Promise<void> = () =>
  Promise.resolve();
