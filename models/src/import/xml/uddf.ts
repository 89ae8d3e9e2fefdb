import { compact, round } from 'es-toolkit';
import { createPosition, type DiveEntry, type ImportedSite } from '../entry';
import {
  findChild,
  getChildText,
  type XmlElement,
  type XmlFormat,
} from './element';
import {
  getAttribute,
  getChildNumber,
  readUddfDive,
  type UddfDive,
} from './uddf-dive';

function readSite(site: XmlElement): ImportedSite {
  const geography = findChild(site, 'geography');
  // Oceanic+ repeats the id as the name and the location.
  const [name, location] = compact([
    getChildText(site, 'name'),
    getChildText(geography, 'location'),
  ]).filter(text => !/^site_[0-9a-f]{16,}$/.test(text));
  const country = getChildText(findChild(geography, 'address'), 'country');
  return {
    name,
    location: compact([location, country]).join(', '),
    position: createPosition(
      getChildNumber(geography, 'latitude'),
      getChildNumber(geography, 'longitude'),
    ),
  };
}

function readBuddyName(buddy: XmlElement): string {
  const personal = findChild(buddy, 'personal');
  return compact(
    ['firstname', 'middlename', 'lastname'].map(name =>
      getChildText(personal, name),
    ),
  ).join(' ');
}

/** UDDF specifies a fraction, but some programs write a percentage. */
function readOxygenPercent(mix: XmlElement): number | undefined {
  const oxygen = getChildNumber(mix, 'o2');
  return oxygen && (oxygen > 1 ? oxygen : round(oxygen * 100, 4));
}

/** Some programs add a dive without any data. */
function isPlaceholder({ fields }: DiveEntry): boolean {
  return (
    fields.dateTime === undefined && !fields.maxDepthM && !fields.durationMin
  );
}

function resolveIds<Value>(
  ids: string[],
  valuesById: Map<string, Value | undefined>,
) {
  return compact(ids.map(id => valuesById.get(id)));
}

export function createUddfFormat(): XmlFormat {
  const sitesById = new Map<string, ImportedSite>();
  const buddiesById = new Map<string, string>();
  const suitsById = new Map<string, string | undefined>();
  const oxygenPercentsById = new Map<string, number | undefined>();
  const dives: UddfDive[] = [];

  function resolveLinks({ entry, linkedIds, mixIds }: UddfDive): DiveEntry {
    return {
      ...entry,
      site: resolveIds(linkedIds, sitesById)[0] ?? {},
      fields: {
        ...entry.fields,
        buddy: resolveIds(linkedIds, buddiesById).join(', '),
        suit: resolveIds(linkedIds, suitsById).join(', '),
        oxygenPercent: resolveIds(mixIds, oxygenPercentsById)[0],
      },
    };
  }

  return {
    elementNames: ['site', 'buddy', 'suit', 'mix', 'dive'],

    readElement(element) {
      const id = getAttribute(element, 'id') ?? '';
      switch (element.name) {
        case 'site':
          sitesById.set(id, readSite(element));
          break;
        case 'buddy':
          buddiesById.set(id, readBuddyName(element));
          break;
        case 'suit':
          suitsById.set(id, getChildText(element, 'name'));
          break;
        case 'mix':
          oxygenPercentsById.set(id, readOxygenPercent(element));
          break;
        default:
          dives.push(readUddfDive(element));
      }
    },

    listEntries: () =>
      dives.filter(dive => !isPlaceholder(dive.entry)).map(resolveLinks),
  };
}
