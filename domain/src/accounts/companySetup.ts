import {z} from 'zod';

export const SETUP_STEPS = [
  'depot',
  'region',
  'client',
  'driver',
  'zone',
  'import',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const companySetupSchema = z.object({
  /** True for each step that is done. */
  steps: z.record(z.enum(SETUP_STEPS), z.boolean()),
  isComplete: z.boolean(),
});
type CompanySetup = z.output<typeof companySetupSchema>;

export type SetupFacts = Record<SetupStep | 'hasRoute', boolean>;

/** A company that has a route is operating, even if it skipped a step such as zones. */
export function summarizeSetup({hasRoute, ...steps}: SetupFacts): CompanySetup {
  return {
    steps,
    isComplete: hasRoute || SETUP_STEPS.every(step => steps[step]),
  };
}
