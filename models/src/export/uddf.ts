import { chunk, isNull } from 'es-toolkit';
import {
  LITERS_PER_CUBIC_METER,
  PASCALS_PER_BAR,
  ZERO_CELSIUS_K,
} from '../import/xml/uddf-dive';
import { formatExtension } from '../import/xml/uddf-extension';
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

/** The schema requires both names. A log has one text for all its buddies. */
function formatPersonal(name: string): string {
  return formatElement('personal', [
    formatValue('firstname', name),
    formatValue('lastname', ''),
  ]);
}

function formatMix({ log: { oxygenPercent } }: ExportedDive): string {
  if (oxygenPercent === null) {
    return '';
  }
  const name =
    oxygenPercent === AIR_OXYGEN_PERCENT ? 'Air' : `EAN${oxygenPercent}`;
  return formatValue('name', name) + formatValue('o2', oxygenPercent / 100);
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

function formatTank(log: DiveLog, mixLink: string): string {
  const { tankL, startPressureBar, endPressureBar, oxygenPercent } = log;
  if ([tankL, startPressureBar, endPressureBar, oxygenPercent].every(isNull)) {
    return '';
  }
  return formatElement('tankdata', [
    mixLink,
    formatValue('tankvolume', scaleValue(tankL, 1 / LITERS_PER_CUBIC_METER)),
    // The schema requires this element, and programs read 0 as not recorded.
    formatValue('tankpressurebegin', (startPressureBar ?? 0) * PASCALS_PER_BAR),
    formatValue('tankpressureend', scaleValue(endPressureBar, PASCALS_PER_BAR)),
  ]);
}

function formatDive(dive: ExportedDive, definitions: Definitions): string {
  const { log, diveNumber } = dive;
  const waterTempK =
    log.waterTempC === null ? null : log.waterTempC + ZERO_CELSIUS_K;
  const sections = [
    formatExtension(log),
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
    formatTank(log, definitions.mixes.formatLink(dive)),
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
      log.buddy ? formatPersonal(log.buddy) : '',
    ),
  };
  const owner = formatElement(
    'owner',
    [
      formatPersonal(''),
      formatElement('equipment', definitions.suits.elements),
    ],
    'owner',
  );

  yield [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.3">\n',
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
