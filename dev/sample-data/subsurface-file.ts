import { addMinutes } from '@sumbi/models/time';
import { range } from 'es-toolkit';

const SITE_COUNT = 200;
const DIVE_INTERVAL_MIN = 7 * 60;

function formatSite(index: number): string {
  const gps = `${(index / 10 - 9).toFixed(6)} 124.500000`;
  return `<site uuid='${index}' name='Reef ${index}' gps='${gps}'>\n</site>\n`;
}

function formatSample(index: number): string {
  const time = `${Math.floor(index / 6)}:${index % 6}0 min`;
  return `  <sample time='${time}' depth='${(index % 97) / 10} m' />\n`;
}

function formatDive(index: number, samples: string): string {
  const dateTime = addMinutes('2005-01-01T09:00', index * DIVE_INTERVAL_MIN);
  const [date, time] = dateTime.split('T');
  const siteId = index % SITE_COUNT;
  const durationMin = 30 + (index % 40);
  const maxDepthM = (100 + (index % 300)) / 10;
  return `<dive number='${index}' rating='4' divesiteid='${siteId}' date='${date}' time='${time}:00' duration='${durationMin}:20 min'>
  <buddy>Buddy ${siteId}</buddy>
  <suit>5 mm wetsuit</suit>
  <notes>Dive ${index}: mild current along the wall, turtles at the safety stop.</notes>
  <cylinder size='12.0 l' o2='32.0%' start='200.0 bar' end='60.0 bar' />
  <weightsystem weight='4.0 kg' description='belt' />
  <divecomputer model='Sample'>
  <depth max='${maxDepthM} m' mean='8.5 m' />
  <temperature water='26.0 C' />
${samples}  </divecomputer>
</dive>
`;
}

/** Creates a Subsurface logbook whose dives each have `sampleCount` depth samples. */
export function createSubsurfaceFile(diveCount: number, sampleCount = 0) {
  const samples = range(sampleCount).map(formatSample).join('');
  const sites = range(SITE_COUNT).map(formatSite);
  const dives = range(diveCount).map(index => formatDive(index, samples));
  return `<divelog program='subsurface' version='3'>
<divesites>\n${sites.join('')}</divesites>
<dives>\n${dives.join('')}</dives>
</divelog>
`;
}
