export const locationRouter = [];
