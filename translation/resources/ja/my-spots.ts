import type { mySpots as english } from '../en/my-spots';
import type { Translation } from '../translation';

export const mySpots: Translation<typeof english> = {};
