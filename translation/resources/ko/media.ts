import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {};
