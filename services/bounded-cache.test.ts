import { expect, test } from 'vitest';
import { createMemoryStorage } from '../dev/stand-ins/memory-storage';
import { openBoundedCache } from './bounded-cache';
import { openLocalStorage } from './local-storage';

function openCache(storage = createMemoryStorage()) {
  return openBoundedCache(openLocalStorage(storage), {
    keyPrefix: 'letters',
    maxEntryCount: 2,
  });
}

function writeEntries(cache, ids) {
  ids.forEach(id => cache.writeEntry(id, id.toUpperCase()));
}

test('a write past the limit evicts the least recently written entry', () => {
  const cache = openCache();

  writeEntries(cache, ['a', 'b', 'a', 'c']);

  expect(['a', 'b', 'c'].map(cache.readEntry)).toEqual(['A', undefined, 'C']);
});

test('the limit includes entries from before a restart', () => {
  const storage = createMemoryStorage();
  writeEntries(openCache(storage), ['a', 'b']);
  const cache = openCache(storage);

  writeEntries(cache, ['c']);

  expect(['a', 'b', 'c'].map(cache.readEntry)).toEqual([undefined, 'B', 'C']);
});

test('only obsolete entries are removed', () => {
  const cache = openCache();
  writeEntries(cache, ['a', 'b']);

  cache.removeEntries(id => id === 'a');

  expect(['a', 'b'].map(cache.readEntry)).toEqual([undefined, 'B']);
});
