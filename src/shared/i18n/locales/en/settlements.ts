export const settlements = {
  errors: {
    settlement_period_overlap:
      'Settlement {{number}} already covers part of this period.',
  },
};
