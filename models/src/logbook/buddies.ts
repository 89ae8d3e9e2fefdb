import { compact, uniqBy } from 'es-toolkit';

const NAME_SEPARATOR = /[,;、，；]/;

/** Names that differ only in case are the same buddy. */
export const getBuddyKey = (name: string) => name.toLowerCase();

/** Splits a log's `buddy` text into distinct names. */
export function listBuddyNames(buddy: string | null): string[] {
  const names = (buddy ?? '').split(NAME_SEPARATOR).map(name => name.trim());
  return uniqBy(compact(names), getBuddyKey);
}

export function hasBuddyName(buddy: string, name: string): boolean {
  return listBuddyNames(buddy).map(getBuddyKey).includes(getBuddyKey(name));
}

/** Adds `name` to the `buddy` text, or removes it if it is present. */
export function toggleBuddyName(buddy: string, name: string): string {
  const names = listBuddyNames(buddy);
  return (
    hasBuddyName(buddy, name)
      ? names.filter(other => getBuddyKey(other) !== getBuddyKey(name))
      : [...names, name]
  ).join(', ');
}
