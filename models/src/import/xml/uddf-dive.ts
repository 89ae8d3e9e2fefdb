import { compact, minBy, round } from 'es-toolkit';
import { ACTIVITIES, type Activity } from '../../catalog';
import { parseDateTime } from '../dates';
import { cleanText, parseIdentity, type DiveEntry } from '../entry';
import { parseQuantity } from '../quantities';
import { deriveProfileFields } from '../samples';
import {
  findChild,
  getChildText,
  listChildren,
  type XmlElement,
} from './element';

export const ZERO_CELSIUS_K = 273.15;
export const PASCALS_PER_BAR = 100_000;
export const LITERS_PER_CUBIC_METER = 1000;

/** The precision of stored values. Rounding to it removes the error of a unit conversion. */
const DECIMAL_COUNT = 4;

export interface UddfDive {
  entry: DiveEntry;
  /** The ids of the dive's site, buddies and equipment. */
  linkedIds: string[];
  /** The ids of the dive's gases, main gas first. */
  mixIds: string[];
}

/** UDDF 2 files have upper-case attribute names. */
export function getAttribute(element: XmlElement | undefined, name: string) {
  return (
    element?.attributes[name] ?? element?.attributes[name.toUpperCase()]
  )?.trim();
}

export function getChildNumber(parent: XmlElement | undefined, name: string) {
  const text = findChild(parent, name)?.text.trim();
  return text ? Number(text.replace(',', '.')) : undefined;
}

function listReferences(elements: (XmlElement | undefined)[]): string[] {
  return compact(elements.map(element => getAttribute(element, 'ref')));
}

/** Programs disagree on the section that holds a value, so the sections are searched as one. */
function flattenSections(element: XmlElement): XmlElement[] {
  return element.children.flatMap(child =>
    /^(information(before|after)dive|equipmentused)$/.test(child.name)
      ? flattenSections(child)
      : child,
  );
}

function readNotes(notes: XmlElement | undefined): string | undefined {
  const paragraphs = listChildren(notes, 'para').map(({ text }) => text.trim());
  return cleanText(paragraphs.join('\n')) ?? cleanText(notes?.text);
}

function readActivity(
  extension: XmlElement | undefined,
  firstWaypoint: XmlElement | undefined,
): Activity {
  const statedActivity = getChildText(extension, 'activity');
  const mode = getAttribute(findChild(firstWaypoint, 'divemode'), 'type');
  return (
    ACTIVITIES.find(activity => activity === statedActivity) ??
    (mode === 'apnoe' || mode === 'apnea' ? 'skin' : 'scuba')
  );
}

function convertToBar(pascals: number | undefined) {
  return pascals && round(pascals / PASCALS_PER_BAR, DECIMAL_COUNT);
}

/** UDDF specifies cubic metres, but some programs write litres. No tank holds a cubic metre. */
function convertToLiters(volume: number | undefined) {
  return volume && volume < 1
    ? round(volume * LITERS_PER_CUBIC_METER, DECIMAL_COUNT)
    : volume;
}

export function readUddfDive(element: XmlElement): UddfDive {
  const dive = { ...element, children: flattenSections(element) };
  const extension = findChild(findChild(dive, 'applicationdata'), 'sumbi');
  const waypoints = listChildren(findChild(dive, 'samples'), 'waypoint');
  const tanks = listChildren(dive, 'tankdata');
  // Shearwater lists every transmitter slot, used or not.
  const tank =
    tanks.find(slot => getChildNumber(slot, 'tankpressurebegin')) ?? tanks[0];

  /** Other programs write 0 for a value that was not recorded. */
  function omitPlaceholder(value: number | undefined) {
    return value === 0 && !extension ? undefined : value;
  }
  function getValue(parent: XmlElement | undefined, name: string) {
    return omitPlaceholder(getChildNumber(parent, name));
  }
  function listSampleValues(name: string): number[] {
    return compact(waypoints.map(waypoint => getChildNumber(waypoint, name)));
  }

  const dateTime = getChildText(dive, 'datetime');
  const visibility = getChildText(dive, 'visibility');
  const pressures = listSampleValues('tankpressure');
  const waterTempK =
    getValue(dive, 'lowesttemperature') ??
    minBy(listSampleValues('temperature'), Number);
  const samples = waypoints.map(waypoint => ({
    timeS: getChildNumber(waypoint, 'divetime'),
    depthM: getChildNumber(waypoint, 'depth'),
  }));

  const fields: DiveEntry['fields'] = {
    dateTime: dateTime && parseDateTime(dateTime),
    activity: readActivity(extension, waypoints[0]),
    avgDepthM: getValue(dive, 'averagedepth'),
    waterTempC: waterTempK && round(waterTempK - ZERO_CELSIUS_K, DECIMAL_COUNT),
    // Shearwater writes the text that the user typed, such as "20 ft".
    visibilityM: visibility
      ? omitPlaceholder(parseQuantity(visibility, 'depth', 'm'))
      : undefined,
    tankL: convertToLiters(getValue(tank, 'tankvolume')),
    weightsKg: getValue(dive, 'leadquantity'),
    startPressureBar: convertToBar(
      getValue(tank, 'tankpressurebegin') ?? pressures[0],
    ),
    endPressureBar: convertToBar(
      getValue(tank, 'tankpressureend') ?? pressures.at(-1),
    ),
    gear: getChildText(extension, 'gear'),
    notes: readNotes(findChild(dive, 'notes')),
    speciesIds: getChildText(extension, 'speciesids')?.split(' '),
    ...deriveProfileFields(samples, {
      maxDepthM: getChildNumber(dive, 'greatestdepth'),
      durationS: getChildNumber(dive, 'diveduration'),
    }),
  };

  return {
    entry: {
      row: dive.line,
      fields,
      site: {},
      sourceTexts: { dateTime, visibilityM: visibility },
      identity:
        extension &&
        parseIdentity({
          spotId: getChildText(extension, 'spotid'),
          countryCode: getChildText(extension, 'countrycode'),
          createdAt: getChildText(extension, 'createdat'),
          updatedAt: getChildText(extension, 'updatedat'),
        }),
    },
    linkedIds: listReferences(listChildren(dive, 'link')),
    mixIds: listReferences([
      ...listChildren(tank, 'link'),
      ...waypoints.map(waypoint => findChild(waypoint, 'switchmix')),
    ]),
  };
}
