import type { encyclopedia as english } from '../en/encyclopedia';
import type { Translation } from '../translation';

export const encyclopedia: Translation<typeof english> = {};
