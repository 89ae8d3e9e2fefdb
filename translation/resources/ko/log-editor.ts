import type { logEditor as english } from '../en/log-editor';
import type { Translation } from '../translation';

export const logEditor: Translation<typeof english> = {};
