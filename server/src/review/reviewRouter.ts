export const reviewRouter = [];
