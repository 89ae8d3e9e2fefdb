import type { achievements as english } from '../en/achievements';
import type { Translation } from '../translation';

export const achievements: Translation<typeof english> = {};
