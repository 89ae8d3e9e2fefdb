import { memoize } from 'es-toolkit';
import { SaxesParser } from 'saxes';
import { checkEntryCount, type DiveEntry, type EntryError } from '../entry';
import { ImportFileError } from '../file-error';
import type { XmlElement, XmlFormat } from './element';
import { createSubsurfaceFormat } from './subsurface';
import { createUddfFormat } from './uddf';

function createFormat(rootName: string): XmlFormat {
  switch (rootName) {
    case 'uddf':
      return createUddfFormat();
    case 'divelog':
      return createSubsurfaceFormat();
    default:
      throw new ImportFileError(
        'unsupportedFormat',
        `The root element is <${rootName}>; expected <uddf> or <divelog>.`,
      );
  }
}

/** saxes does not process DTDs, so a reference to a declared entity is a `malformed` error. */
export function createXmlReader() {
  const parser = new SaxesParser();
  const normalizeName = memoize((name: string) =>
    name.slice(name.indexOf(':') + 1).toLowerCase(),
  );
  const openElements: XmlElement[] = [];
  let format: XmlFormat | undefined;
  let elementCount = 0;
  let isFirstChunk = true;

  parser.on('opentag', tag => {
    const name = normalizeName(tag.name);
    format ??= createFormat(name);
    const parent = openElements.at(-1);
    if (parent || format.elementNames.includes(name)) {
      const element: XmlElement = {
        name,
        attributes: tag.attributes,
        children: [],
        text: '',
        line: parser.line,
      };
      parent?.children.push(element);
      openElements.push(element);
    }
  });

  function appendText(text: string): void {
    const element = openElements.at(-1);
    // No value is in mixed content, so the indentation between children is not kept.
    if (element?.children.length === 0) {
      element.text += text;
    }
  }
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('processinginstruction', ({ target, body }) => {
    openElements.at(-1)?.children.push({
      name: `?${target}`,
      attributes: {},
      children: [],
      text: body,
      line: parser.line,
    });
  });

  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element && openElements.length === 0) {
      checkEntryCount(++elementCount);
      format?.readElement(element);
    }
  });

  parser.on('error', error => {
    throw new ImportFileError(
      'malformed',
      `The XML is truncated or malformed at ${error.message}`,
      parser.line,
    );
  });

  return {
    writeText(text: string): void {
      // Some exporters write a blank line before the XML declaration, which XML forbids.
      parser.write(isFirstChunk ? text.trimStart() : text);
      isFirstChunk = false;
    },
    finishEntries(): (DiveEntry | EntryError)[] {
      parser.close();
      return format?.listEntries() ?? [];
    },
  };
}
