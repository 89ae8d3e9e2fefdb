import { cleanText, type DiveEntry, type EntryError } from '../entry';

export interface XmlElement {
  /** In lower case, without a namespace prefix. A processing instruction's name is "?" and its target. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
  line: number;
}

/** Converts the elements of one XML logbook format. */
export interface XmlFormat {
  /** The elements that `readElement` receives, each with its subtree. Nothing else is kept in memory. */
  elementNames: string[];
  readElement(element: XmlElement): void;
  /** Called after the last element, when every reference can be resolved. */
  listEntries(): (DiveEntry | EntryError)[];
}

export function findChild(
  parent: XmlElement | undefined,
  name: string,
): XmlElement | undefined {
  return parent?.children.find(child => child.name === name);
}

export function listChildren(
  parent: XmlElement | undefined,
  name: string,
): XmlElement[] {
  return parent?.children.filter(child => child.name === name) ?? [];
}

export function getChildText(
  parent: XmlElement | undefined,
  name: string,
): string | undefined {
  return cleanText(findChild(parent, name)?.text);
}
