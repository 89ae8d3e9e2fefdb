import { compact, isNotNil, maxBy, minBy, round, sum } from 'es-toolkit';
import { AIR_OXYGEN_PERCENT } from '../../logbook';
import { parseDateTime } from '../dates';
import {
  cleanText,
  createPosition,
  omitZero,
  type DiveEntry,
  type EntryError,
  type ImportedSite,
} from '../entry';
import { deriveProfileFields } from '../samples';
import {
  findChild,
  getChildText,
  listChildren,
  type XmlElement,
  type XmlFormat,
} from './element';

/** Subsurface always writes metric values, such as "45.91 m". Any other unit gives NaN. */
function parseValue(text: string | undefined, unit: string) {
  if (!text) {
    return undefined;
  }
  return Number(text.endsWith(unit) ? text.slice(0, -unit.length) : text);
}

/** Parses "66:50 min". */
function parseSeconds(text: string | undefined): number | undefined {
  if (!text) {
    return undefined;
  }
  const match = /^(\d+)(?::(\d\d))?\s*(?:min)?$/.exec(text);
  return match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : NaN;
}

function readSite(name: string | undefined, gps = ''): ImportedSite {
  const [lat, lon] = gps
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  return { name: cleanText(name), position: createPosition(lat, lon) };
}

function readWaterTempC(dive: XmlElement, computer: XmlElement) {
  // <divetemperature> is the user's correction of the computer's reading.
  const statedText =
    findChild(dive, 'divetemperature')?.attributes.water ??
    findChild(computer, 'temperature')?.attributes.water;
  return (
    parseValue(statedText, 'C') ??
    minBy(
      listChildren(computer, 'sample')
        .map(sample => parseValue(sample.attributes.temp, 'C'))
        .filter(isNotNil),
      Number,
    )
  );
}

function readWeightsKg(dive: XmlElement): number | undefined {
  const weights = listChildren(dive, 'weightsystem')
    .map(system => parseValue(system.attributes.weight, 'kg'))
    .filter(isNotNil);
  return weights.length > 0 ? round(sum(weights), 3) : undefined;
}

/** Selects the cylinder in use at the deepest sample. A rebreather's oxygen is not its breathing gas. */
function findMainCylinderIndex(cylinders: XmlElement[], computer: XmlElement) {
  if (cylinders.length < 2) {
    return 0;
  }
  const getTimeS = (element?: XmlElement) =>
    parseSeconds(element?.attributes.time) ?? 0;
  const deepestSample = maxBy(
    listChildren(computer, 'sample'),
    ({ attributes }) => parseValue(attributes.depth, 'm') ?? 0,
  );
  const gasChange = listChildren(computer, 'event').findLast(
    event =>
      event.attributes.name === 'gaschange' &&
      Number(event.attributes.cylinder) in cylinders &&
      getTimeS(event) <= getTimeS(deepestSample),
  );
  return gasChange
    ? Number(gasChange.attributes.cylinder)
    : cylinders.findIndex(({ attributes }) => attributes.use !== 'oxygen');
}

/** Returns undefined for a dive that exists only in Subsurface's planner. */
function findLoggedComputer(dive: XmlElement): XmlElement | undefined {
  const computers = listChildren(dive, 'divecomputer');
  // Old files have the computer's elements directly in <dive>.
  return computers.length === 0
    ? dive
    : computers.find(({ attributes }) => attributes.model !== 'planned dive');
}

function readFields(
  dive: XmlElement,
  computer: XmlElement,
): DiveEntry['fields'] {
  const { date, time, duration } = dive.attributes;
  const depth = findChild(computer, 'depth')?.attributes;
  const samples = listChildren(computer, 'sample');
  const cylinders = listChildren(dive, 'cylinder');
  const cylinderIndex = findMainCylinderIndex(cylinders, computer);
  const cylinder = cylinders[cylinderIndex]?.attributes;
  const pressureName = `pressure${cylinderIndex}`;
  const pressures = compact(
    samples.map(
      ({ attributes }) => attributes.pressure ?? attributes[pressureName],
    ),
  );
  const { maxDepthM, durationMin, depthProfile } = deriveProfileFields(
    samples.map(({ attributes }) => ({
      timeS: parseSeconds(attributes.time),
      depthM: parseValue(attributes.depth, 'm'),
    })),
    {
      maxDepthM: parseValue(depth?.max, 'm'),
      durationS: parseSeconds(duration),
    },
  );

  // The visibility attribute is a rating from 1 to 5, not a distance, so it is not read.
  return {
    dateTime: date && parseDateTime(date, time),
    activity: computer.attributes.dctype === 'Freedive' ? 'skin' : 'scuba',
    maxDepthM,
    avgDepthM: omitZero(parseValue(depth?.mean, 'm')),
    durationMin,
    waterTempC: readWaterTempC(dive, computer),
    suit: getChildText(dive, 'suit'),
    tankL: parseValue(cylinder?.size, 'l'),
    weightsKg: readWeightsKg(dive),
    startPressureBar: omitZero(
      parseValue(cylinder?.start ?? pressures[0], 'bar'),
    ),
    endPressureBar: omitZero(
      parseValue(cylinder?.end ?? pressures.at(-1), 'bar'),
    ),
    oxygenPercent:
      cylinder && (parseValue(cylinder.o2, '%') ?? AIR_OXYGEN_PERCENT),
    // Subsurface's list of buddies can start or end with a separator.
    buddy: getChildText(dive, 'buddy')?.replace(/^,|,$/g, ''),
    notes: getChildText(dive, 'notes'),
    depthProfile,
  };
}

export function createSubsurfaceFormat(): XmlFormat {
  const sitesById = new Map<string | undefined, ImportedSite>();
  const dives: { entry: DiveEntry; siteId?: string }[] = [];
  const plannedDiveErrors: EntryError[] = [];

  return {
    elementNames: ['site', 'dive'],

    readElement(element) {
      const { attributes } = element;
      if (element.name === 'dive') {
        const computer = findLoggedComputer(element);
        if (!computer) {
          plannedDiveErrors.push({
            row: element.line,
            code: 'plannedDive',
            isDiveSkipped: true,
          });
          return;
        }
        // Format 2 has the site inline.
        const location = findChild(element, 'location');
        dives.push({
          entry: {
            row: element.line,
            fields: readFields(element, computer),
            site: location
              ? readSite(location.text, location.attributes.gps)
              : {},
          },
          siteId: attributes.divesiteid?.trim(),
        });
      } else if (attributes.uuid) {
        sitesById.set(
          attributes.uuid.trim(),
          readSite(attributes.name, attributes.gps),
        );
      }
    },

    listEntries: () => [
      ...dives.map(({ entry, siteId }) => ({
        ...entry,
        site: sitesById.get(siteId) ?? entry.site,
      })),
      ...plannedDiveErrors,
    ],
  };
}
