export const settlementHandlers = [];
