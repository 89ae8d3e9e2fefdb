import { compact, maxBy, minBy, round } from 'es-toolkit';
import type { Activity } from '../../catalog';
import { parseDateTime } from '../dates';
import { cleanText, omitZero, parseIdentity, type DiveEntry } from '../entry';
import { parseQuantity } from '../quantities';
import { deriveProfileFields } from '../samples';
import {
  findChild,
  getChildText,
  listChildren,
  type XmlElement,
} from './element';
import { readExtension } from './uddf-extension';

export const ZERO_CELSIUS_K = 273.15;
export const PASCALS_PER_BAR = 100_000;
export const LITERS_PER_CUBIC_METER = 1000;

/** The precision of stored values. Rounding to it removes the error of a unit conversion. */
const DECIMAL_COUNT = 4;

/** Shearwater writes a paragraph for each of its note fields, also if the field is empty. */
const EMPTY_NOTE_PATTERN = /^(Summary|Environment|Gas|Gear|Issues):\s+$/;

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

/** Programs write 0 for a value that was not recorded. */
function getRecordedNumber(parent: XmlElement | undefined, name: string) {
  return omitZero(getChildNumber(parent, name));
}

function readNotes(notes: XmlElement | undefined): string | undefined {
  const paragraphs = listChildren(notes, 'para')
    .filter(({ text }) => !EMPTY_NOTE_PATTERN.test(text))
    .map(({ text }) => text.trim());
  return cleanText(paragraphs.join('\n')) ?? cleanText(notes?.text);
}

function readActivity(firstWaypoint: XmlElement | undefined): Activity {
  const mode = getAttribute(findChild(firstWaypoint, 'divemode'), 'type');
  return mode === 'apnoe' || mode === 'apnea' ? 'skin' : 'scuba';
}

/** Lists the switches up to the deepest sample, the latest first. A dive can start on a decompression gas. */
function listDescentSwitches(waypoints: XmlElement[]): XmlElement[] {
  const deepestWaypoint = maxBy(
    waypoints,
    waypoint => getChildNumber(waypoint, 'depth') ?? 0,
  );
  return waypoints
    .slice(0, waypoints.indexOf(deepestWaypoint!) + 1)
    .flatMap(waypoint => listChildren(waypoint, 'switchmix'))
    .reverse();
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
  const extension = readExtension(dive);
  const waypoints = listChildren(findChild(dive, 'samples'), 'waypoint');
  const tanks = listChildren(dive, 'tankdata');
  // Shearwater lists every transmitter slot, used or not.
  const tank =
    tanks.find(slot => getChildNumber(slot, 'tankpressurebegin')) ?? tanks[0];

  function listSampleValues(name: string): number[] {
    return compact(waypoints.map(waypoint => getChildNumber(waypoint, name)));
  }

  const dateTime = getChildText(dive, 'datetime');
  const visibility = getChildText(dive, 'visibility');
  const pressures = listSampleValues('tankpressure');
  const waterTempK =
    getRecordedNumber(dive, 'lowesttemperature') ??
    minBy(listSampleValues('temperature'), Number);
  const samples = waypoints.map(waypoint => ({
    timeS: getChildNumber(waypoint, 'divetime'),
    depthM: getChildNumber(waypoint, 'depth'),
  }));

  const fields: DiveEntry['fields'] = {
    dateTime: dateTime && parseDateTime(dateTime),
    activity: readActivity(waypoints[0]),
    avgDepthM: getRecordedNumber(dive, 'averagedepth'),
    waterTempC: waterTempK && round(waterTempK - ZERO_CELSIUS_K, DECIMAL_COUNT),
    // Shearwater writes the text that the user typed, such as "20 ft".
    visibilityM: visibility
      ? omitZero(parseQuantity(visibility, 'depth', 'm'))
      : undefined,
    tankL: convertToLiters(getRecordedNumber(tank, 'tankvolume')),
    weightsKg: getRecordedNumber(dive, 'leadquantity'),
    startPressureBar: convertToBar(
      getRecordedNumber(tank, 'tankpressurebegin') ?? pressures[0],
    ),
    endPressureBar: convertToBar(
      getRecordedNumber(tank, 'tankpressureend') ?? pressures.at(-1),
    ),
    notes: readNotes(findChild(dive, 'notes')),
    ...deriveProfileFields(samples, {
      maxDepthM: getChildNumber(dive, 'greatestdepth'),
      durationS: getChildNumber(dive, 'diveduration'),
    }),
    ...extension,
  };

  return {
    entry: {
      row: dive.line,
      fields,
      site: {},
      sourceTexts: { dateTime, visibilityM: visibility },
      identity: extension && parseIdentity(extension),
    },
    linkedIds: listReferences(listChildren(dive, 'link')),
    mixIds: listReferences([
      ...listChildren(tank, 'link'),
      ...listDescentSwitches(waypoints),
    ]),
  };
}
