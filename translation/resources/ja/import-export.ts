import type { importExport as english } from '../en/import-export';
import type { Translation } from '../translation';

export const importExport: Translation<typeof english> = {};
