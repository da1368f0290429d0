export const sosPage = {};
