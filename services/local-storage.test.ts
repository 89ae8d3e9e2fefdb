import { expect, test } from 'vitest';
import { createMemoryStorage } from '../dev/stand-ins/memory-storage';
import { openLocalStorage } from './local-storage';

test('a value survives reopening the storage', () => {
  const storage = createMemoryStorage();
  openLocalStorage(storage).writeValue('settings', { language: 'ko' });

  expect(openLocalStorage(storage).readValue('settings')).toEqual({
    language: 'ko',
  });
});

test('new storage is stamped with the format version', () => {
  expect(
    openLocalStorage(createMemoryStorage()).readValue('formatVersion'),
  ).toBe(1);
});

test('storage written by a newer build is refused', () => {
  const storage = createMemoryStorage();
  storage.setString('formatVersion', '2');

  expect(() => openLocalStorage(storage)).toThrow('format version 2');
});
