import { expect, test } from 'vitest';
import { listBuddyNames, toggleBuddyName } from './buddies';

test('names are split at Latin and CJK separators', () => {
  expect(listBuddyNames('Buddy A, 버디、バディ；潜伴,')).toEqual([
    'Buddy A',
    '버디',
    'バディ',
    '潜伴',
  ]);
});

test('toggling an absent name appends it', () => {
  expect(toggleBuddyName('Buddy A', 'Buddy B')).toBe('Buddy A, Buddy B');
});

test('toggling a present name removes it, ignoring case', () => {
  expect(toggleBuddyName('buddy a, Buddy B', 'Buddy A')).toBe('Buddy B');
});
