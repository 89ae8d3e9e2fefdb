import type { logbook as english } from '../en/logbook';
import type { Translation } from '../translation';

export const logbook: Translation<typeof english> = {};
