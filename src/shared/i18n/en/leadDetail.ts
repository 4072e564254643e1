export const leadDetail = {};
