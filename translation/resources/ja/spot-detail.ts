import type { spotDetail as english } from '../en/spot-detail';
import type { Translation } from '../translation';

export const spotDetail: Translation<typeof english> = {};
