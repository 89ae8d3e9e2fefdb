export const mySpots = {};
