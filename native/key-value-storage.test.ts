import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { openKeyValueStorage } from './key-value-storage';

const entries = new Map<string, string | boolean>();

/** The JSI functions that the native module installs as globals. The id store stays empty. */
const bindings = Object.assign(globalThis, {
  setupMMKVInstance: () => true,
  containsKeyMMKV: (key: string, id: string) =>
    id === 'default' && entries.has(key),
  getAllKeysMMKV: () => [...entries.keys()],
  getStringMMKV: (key: string) => entries.get(key) ?? null,
  setBoolMMKV: setEntry,
  setStringMMKV: setEntry,
  removeValueMMKV(key: string) {
    entries.delete(key);
    return true;
  },
});

function setEntry(key: string, value: string | boolean, id: string) {
  if (id === 'default') {
    entries.set(key, value);
  }
  return true;
}

beforeEach(() => entries.clear());
afterEach(() => {
  jest.restoreAllMocks();
});

test('a stored value is read back', async () => {
  const storage = await openKeyValueStorage();
  storage.setString('spot', '"문섬"');
  expect(storage.getString('spot')).toBe('"문섬"');
});

test('a missing key reads as undefined', async () => {
  const storage = await openKeyValueStorage();
  expect(storage.getString('spot')).toBeUndefined();
});

test('the key list follows writes and removals', async () => {
  const storage = await openKeyValueStorage();
  storage.setString('first', '1');
  storage.setString('second', '2');
  storage.removeKey('first');
  expect(storage.listKeys()).toEqual(['second']);
});

test('keys from an earlier launch are listed', async () => {
  (await openKeyValueStorage()).setString('settings', '{}');
  expect((await openKeyValueStorage()).listKeys()).toEqual(['settings']);
});

test("the library's own entries are not listed", async () => {
  entries.set('boolIndex', '').set('stringIndex', '');
  expect((await openKeyValueStorage()).listKeys()).toEqual([]);
});

test('a lost write throws although the native code returns true', async () => {
  const storage = await openKeyValueStorage();
  jest.spyOn(bindings, 'setStringMMKV').mockReturnValue(true);
  expect(() => storage.setString('draft', '{}')).toThrow(
    'MMKV did not store the value of key "draft".',
  );
});

test('a lost removal throws although the native code returns true', async () => {
  const storage = await openKeyValueStorage();
  storage.setString('draft', '{}');
  jest.spyOn(bindings, 'removeValueMMKV').mockReturnValue(true);
  expect(() => storage.removeKey('draft')).toThrow(
    'MMKV did not remove key "draft".',
  );
});
