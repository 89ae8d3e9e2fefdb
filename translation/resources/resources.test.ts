import { flattenObject, mapValues, omitBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

function getPlaceholdersByKey(resource) {
  const texts = omitBy(flattenObject(resource), (_text, key) =>
    key.endsWith('_one'),
  );
  return mapValues(texts, text =>
    uniq(String(text).match(/{{\w+/g) ?? []).sort(),
  );
}

test.each(Object.entries({ ko, ja, zh }))(
  '%s has the keys and placeholders of English',
  (_language, resource) => {
    expect(getPlaceholdersByKey(resource)).toEqual(getPlaceholdersByKey(en));
  },
);
