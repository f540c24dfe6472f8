export const settlementRouter = [];
