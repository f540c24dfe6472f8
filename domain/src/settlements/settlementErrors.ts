export const SETTLEMENT_ERRORS = {settlement_period_overlap: 409} as const;
