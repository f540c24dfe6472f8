import type * as en from '../en/settlements';

export const settlements: typeof en.settlements = {
  errors: {
    settlement_period_overlap:
      'La liquidación {{number}} ya cubre parte de este período.',
  },
};
