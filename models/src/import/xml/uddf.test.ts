import { expect, it } from 'vitest';
import {
  parseFirstDive,
  parseLogbook,
} from '../../../../__tests__/support/logbook-files';

const LOGBOOK = `<uddf xmlns="http://www.streit.cc/uddf/3.2/">
  <diver>
    <owner><equipment><suit id="s"><name>Drysuit</name></suit></equipment></owner>
    <buddy id="b"><personal><firstname>Buddy</firstname><lastname>A</lastname></personal></buddy>
  </diver>
  <divesite><site id="w"><name>North Wall</name>
    <geography><latitude>7.5</latitude><longitude>134.25</longitude></geography>
  </site></divesite>
  <gasdefinitions><mix id="m"><o2>0.32</o2></mix></gasdefinitions>
  <profiledata><repetitiongroup><dive>
    <informationbeforedive>
      <link ref="b"/><link ref="w"/><datetime>2025-05-20T09:04:28Z</datetime>
      <equipmentused><leadquantity>6</leadquantity><link ref="s"/></equipmentused>
    </informationbeforedive>
    <tankdata>
      <link ref="m"/><tankvolume>0.012</tankvolume>
      <tankpressurebegin>20000000</tankpressurebegin><tankpressureend>6000000</tankpressureend>
    </tankdata>
    <samples>
      <waypoint><depth>0</depth><divetime>0</divetime></waypoint>
      <waypoint><depth>9.5</depth><divetime>60</divetime></waypoint>
    </samples>
    <informationafterdive>
      <greatestdepth>28.2</greatestdepth><averagedepth>14.5</averagedepth>
      <diveduration>3784</diveduration><lowesttemperature>295.15</lowesttemperature>
      <visibility>15</visibility><notes><para>First</para><para>Second</para></notes>
    </informationafterdive>
  </dive></repetitiongroup></profiledata>
</uddf>`;

it('every field of a dive is converted from SI units', () => {
  expect(parseFirstDive(LOGBOOK).fields).toMatchObject({
    dateTime: '2025-05-20T09:04',
    maxDepthM: 28.2,
    avgDepthM: 14.5,
    durationMin: 63,
    waterTempC: 22,
    visibilityM: 15,
    suit: 'Drysuit',
    tankL: 12,
    weightsKg: 6,
    startPressureBar: 200,
    endPressureBar: 60,
    oxygenPercent: 32,
    buddy: 'Buddy A',
    notes: 'First\nSecond',
    depthProfile: '0:0 60:9.5',
  });
});

it('upper-case element and attribute names are read', () => {
  const logbook = LOGBOOK.replace(/<\/?\w+| (id|ref)=/g, name =>
    name.toUpperCase(),
  );
  expect(parseLogbook(logbook)).toEqual(parseLogbook(LOGBOOK));
});

it.each([
  ['a tank volume in litres', '0.012', '15', { tankL: 15 }],
  ['oxygen in percent', '0.32', '34', { oxygenPercent: 34 }],
  ['visibility with a unit', '>15<', '>20 ft<', { visibilityM: 6.096 }],
  ['0 for an unknown temperature', '295.15', '0', { waterTempC: null }],
  ['0 for an unknown pressure', '20000000', '0', { startPressureBar: null }],
])('%s is parsed', (_description, original, replacement, expectedFields) => {
  expect(
    parseFirstDive(LOGBOOK.replace(original, replacement)).fields,
  ).toMatchObject(expectedFields);
});

it("Shearwater's empty note fields are not notes", () => {
  const logbook = LOGBOOK.replace('First', 'Summary:  \n').replace(
    'Second',
    'Gear: Torch\n',
  );
  expect(parseFirstDive(logbook).fields.notes).toBe('Gear: Torch');
});

it('a tank without a gas gets the one in use at the deepest point', () => {
  const logbook = LOGBOOK.replace('<link ref="m"/>', '')
    .replace('</mix>', '</mix><mix id="deco"><o2>0.8</o2></mix>')
    .replace('<depth>0', '<switchmix ref="deco"/><depth>0')
    .replace('<depth>9.5', '<switchmix ref="m"/><depth>9.5');
  expect(parseFirstDive(logbook).fields.oxygenPercent).toBe(32);
});

it('a malformed Sumbi instruction is refused with its line', () => {
  const logbook = LOGBOOK.replace('<dive>', '<dive><?sumbi {"gear"?>');
  expect(() => parseLogbook(logbook)).toThrow(
    expect.objectContaining({ code: 'malformed', row: 10 }),
  );
});

it('an unknown activity in a Sumbi instruction skips the dive', () => {
  const logbook = LOGBOOK.replace('<dive>', '<dive><?sumbi {"activity":"x"}?>');
  expect(parseLogbook(logbook).errors).toMatchObject([
    { field: 'activity', isDiveSkipped: true },
  ]);
});

it('the position 0,0 is unknown', () => {
  const logbook = LOGBOOK.replace(/7\.5|134\.25/g, '0.000000');
  expect(parseFirstDive(logbook).site.position).toBeUndefined();
});

it('a generated site name is ignored', () => {
  const logbook = LOGBOOK.replace(
    'North Wall',
    'site_0123456789abcdef01234567',
  );
  expect(parseFirstDive(logbook).site.name).toBeUndefined();
});

it('an empty placeholder dive is not an error', () => {
  const logbook = LOGBOOK.replace('<dive>', '<dive id="previous"/><dive>');
  expect(parseLogbook(logbook).errors).toEqual([]);
});
