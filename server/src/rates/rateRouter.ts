export const rateRouter = [];
