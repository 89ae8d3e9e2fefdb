export const logEditor = {};
