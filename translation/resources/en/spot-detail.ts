export const spotDetail = {};
