import { attempt, pick, pickBy } from 'es-toolkit';
import type { DiveLog } from '../../records';
import { ImportFileError } from '../file-error';
import { findChild, type XmlElement } from './element';

// The UDDF schema allows no element of Sumbi's own, so each dive has a processing instruction with JSON.
const INSTRUCTION_NAME = '?sumbi';

/** The fields for which UDDF has no element. */
const EXTENSION_FIELDS = [
  'spotId',
  'countryCode',
  'activity',
  'gear',
  'speciesIds',
  'createdAt',
  'updatedAt',
] as const;

/** ">" could end the instruction, and XML forbids the other two. */
const UNSAFE_CHARACTER_PATTERN = /[>\uFFFE\uFFFF]/g;

function escapeJsonCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Includes the fields that are 0, because 0 in an element means that a value was not recorded. */
export function formatExtension(log: DiveLog): string {
  const json = JSON.stringify({
    ...pick(log, EXTENSION_FIELDS),
    ...pickBy(log, value => value === 0),
  }).replace(UNSAFE_CHARACTER_PATTERN, escapeJsonCharacter);
  return `<${INSTRUCTION_NAME} ${json}?>`;
}

/** Returns fields that are not yet validated, or undefined for a dive from another program. */
export function readExtension(dive: XmlElement): Partial<DiveLog> | undefined {
  const instruction = findChild(dive, INSTRUCTION_NAME);
  if (!instruction) {
    return undefined;
  }
  const [, fields] = attempt(() => JSON.parse(instruction.text));
  if (!fields) {
    throw new ImportFileError(
      'malformed',
      `The ${INSTRUCTION_NAME} instruction on line ${instruction.line} is not a JSON object.`,
      instruction.line,
    );
  }
  return fields;
}
