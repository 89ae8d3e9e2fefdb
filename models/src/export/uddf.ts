import { chunk } from 'es-toolkit';
import {
  LITERS_PER_CUBIC_METER,
  PASCALS_PER_BAR,
  ZERO_CELSIUS_K,
} from '../import/xml/uddf-dive';
import { AIR_OXYGEN_PERCENT } from '../logbook';
import { decodeDepthProfile, type DiveLog } from '../records';
import { DIVES_PER_CHUNK, type ExportedDive } from './exported-dive';
import { formatElement, formatValue } from './xml';

/** UDDF defines each site, buddy, suit and gas once, and dives link to the definition. */
function createDefinitions(
  dives: readonly ExportedDive[],
  elementName: string,
  formatContent: (dive: ExportedDive) => string,
) {
  const idsByContent = new Map<string, string>();
  for (const content of dives.map(formatContent)) {
    if (content && !idsByContent.has(content)) {
      idsByContent.set(content, `${elementName}-${idsByContent.size + 1}`);
    }
  }
  return {
    elements: [...idsByContent].map(([content, id]) =>
      formatElement(elementName, [content], id),
    ),
    formatLink(dive: ExportedDive): string {
      const id = idsByContent.get(formatContent(dive));
      return id ? `<link ref="${id}"/>` : '';
    },
  };
}

type Definitions = Record<
  'sites' | 'buddies' | 'suits' | 'mixes',
  ReturnType<typeof createDefinitions>
>;

function formatSite({ log, lat, lon }: ExportedDive): string {
  return (
    formatValue('name', log.spotName) +
    formatElement('geography', [
      formatValue('location', log.spotName),
      formatElement('address', [formatValue('country', log.countryCode)]),
      formatValue('latitude', lat),
      formatValue('longitude', lon),
    ])
  );
}

function formatMix({ log: { oxygenPercent } }: ExportedDive): string {
  if (oxygenPercent === null) {
    return '';
  }
  const name =
    oxygenPercent === AIR_OXYGEN_PERCENT ? 'Air' : `EAN${oxygenPercent}`;
  return formatValue('name', name) + formatValue('o2', oxygenPercent / 100);
}

/** Formats the fields for which UDDF has no element. */
function formatExtension(log: DiveLog): string {
  return formatElement('sumbi', [
    formatValue('spotid', log.spotId),
    formatValue('countrycode', log.countryCode),
    formatValue('activity', log.activity),
    formatValue('gear', log.gear),
    formatValue('speciesids', log.speciesIds.join(' ') || null),
    formatValue('createdat', log.createdAt),
    formatValue('updatedat', log.updatedAt),
  ]);
}

function formatSamples({ depthProfile }: DiveLog): string {
  const samples = depthProfile ? decodeDepthProfile(depthProfile) : [];
  return formatElement(
    'samples',
    samples.map(({ timeS, depthM }) =>
      formatElement('waypoint', [
        formatValue('depth', depthM),
        formatValue('divetime', timeS),
      ]),
    ),
  );
}

function scaleValue(value: number | null, factor: number): number | null {
  return value && value * factor;
}

function formatDive(dive: ExportedDive, definitions: Definitions): string {
  const { log, diveNumber } = dive;
  const waterTempK =
    log.waterTempC === null ? null : log.waterTempC + ZERO_CELSIUS_K;
  const sections = [
    formatElement('applicationdata', [formatExtension(log)]),
    formatElement('informationbeforedive', [
      definitions.sites.formatLink(dive),
      definitions.buddies.formatLink(dive),
      formatValue('divenumber', diveNumber),
      formatValue('datetime', `${log.dateTime}:00`),
      formatElement('equipmentused', [
        formatValue('leadquantity', log.weightsKg),
        definitions.suits.formatLink(dive),
      ]),
    ]),
    formatElement('tankdata', [
      definitions.mixes.formatLink(dive),
      formatValue(
        'tankvolume',
        scaleValue(log.tankL, 1 / LITERS_PER_CUBIC_METER),
      ),
      formatValue(
        'tankpressurebegin',
        scaleValue(log.startPressureBar, PASCALS_PER_BAR),
      ),
      formatValue(
        'tankpressureend',
        scaleValue(log.endPressureBar, PASCALS_PER_BAR),
      ),
    ]),
    formatSamples(log),
    formatElement('informationafterdive', [
      formatValue('greatestdepth', log.maxDepthM),
      formatValue('averagedepth', log.avgDepthM),
      formatValue('diveduration', log.durationMin * 60),
      formatValue('lowesttemperature', waterTempK),
      formatValue('visibility', log.visibilityM),
      formatElement('notes', [formatValue('para', log.notes)]),
    ]),
  ];
  return formatElement(
    'repetitiongroup',
    [formatElement('dive', sections, `dive-${diveNumber}`)],
    `group-${diveNumber}`,
  );
}

export function* writeUddf(dives: readonly ExportedDive[]): Generator<string> {
  const definitions: Definitions = {
    sites: createDefinitions(dives, 'site', formatSite),
    mixes: createDefinitions(dives, 'mix', formatMix),
    suits: createDefinitions(dives, 'suit', ({ log }) =>
      formatValue('name', log.suit),
    ),
    buddies: createDefinitions(dives, 'buddy', ({ log }) =>
      formatElement('personal', [formatValue('firstname', log.buddy)]),
    ),
  };
  const owner = formatElement(
    'owner',
    ['<personal/>', formatElement('equipment', definitions.suits.elements)],
    'owner',
  );

  yield [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.1">\n',
    formatElement('generator', [
      formatValue('name', 'Sumbi'),
      formatValue('type', 'logbook'),
    ]),
    formatElement('diver', [owner, ...definitions.buddies.elements]),
    formatElement('divesite', definitions.sites.elements),
    formatElement('gasdefinitions', definitions.mixes.elements),
    '<profiledata>\n',
  ].join('');
  for (const batch of chunk(dives, DIVES_PER_CHUNK)) {
    yield batch.map(dive => formatDive(dive, definitions)).join('');
  }
  yield '</profiledata>\n</uddf>\n';
}
