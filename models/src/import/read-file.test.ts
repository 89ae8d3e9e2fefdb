import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  parseLogbook,
  readFile,
} from '../../../__tests__/support/logbook-files';
import { readLogbookFile, runTaskSync } from '.';

const HEADER = 'Date,Depth (m),Duration (min),Notes\n';

function expectFileError(content, error) {
  expect(() => readFile(content)).toThrow(expect.objectContaining(error));
}

it.each([
  ['an empty file', '', 'noDives'],
  ['a table without rows', HEADER, 'noDives'],
  ['a logbook without dives', '<divelog><dives/></divelog>', 'noDives'],
  ['another XML format', '<gpx><trk/></gpx>', 'unsupportedFormat'],
  ['prose', 'Dear diver,\nsee you on the boat.', 'unsupportedFormat'],
])('%s is refused', (_description, content, code) => {
  expectFileError(content, { code });
});

it('truncated XML is refused with its last line', () => {
  expectFileError('<divelog>\n<dives>\n<dive date="2025-01-01"/>', {
    code: 'malformed',
    row: 3,
  });
});

it('a CSV file that ends inside quotes is refused with the row', () => {
  expectFileError(`${HEADER}2025-01-01,18,45,"Turtles, and`, {
    code: 'malformed',
    row: 2,
  });
});

it('an entity that a DTD declares is not expanded', () => {
  expectFileError(
    '<!DOCTYPE divelog [<!ENTITY note "text">]><divelog><dive><notes>&note;</notes></dive></divelog>',
    { code: 'malformed' },
  );
});

it('a file over 50 MB is refused by its size', () => {
  const content = { sizeBytes: 50 * 1024 * 1024 + 1, chunks: [] };
  expect(() => runTaskSync(readLogbookFile(content))).toThrow(
    'the limit is 50 MB',
  );
});

describe.each([
  ["Node's decoder", TextDecoder],
  ["the phone's decoder", ExpoTextDecoder],
])('with %s', (_description, decoder) => {
  beforeEach(() => {
    vi.stubGlobal('TextDecoder', decoder);
  });
  afterEach(() => vi.unstubAllGlobals());

  it.each(['latin1', 'utf16le'])('a file in %s is refused', encoding => {
    expectFileError(
      Buffer.from(`${HEADER}2025-01-01,18,45,Curaçao`, encoding),
      { code: 'notUtf8' },
    );
  });

  it('a byte order mark is ignored', () => {
    const { dives } = parseLogbook(`\uFEFF${HEADER}2025-01-01,18,45,`);
    expect(dives).toHaveLength(1);
  });

  it('characters, quotes and line breaks survive chunk boundaries', () => {
    const rows = '2025-01-01,18,45,"문섬, 🐢\r\n""범섬"""\r\n'.repeat(20_000);
    const notes = parseLogbook(HEADER + rows).dives.map(
      dive => dive.fields.notes,
    );
    expect(notes).toEqual(Array(20_000).fill('문섬, 🐢\n"범섬"'));
  });
});
