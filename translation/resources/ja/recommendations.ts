import type { recommendations as english } from '../en/recommendations';
import type { Translation } from '../translation';

export const recommendations: Translation<typeof english> = {};
