export const encyclopedia = {};
