import { expect, it } from 'vitest';
import {
  parseFirstDive,
  parseLogbook,
} from '../../../../__tests__/support/logbook-files';

function createLogbook(diveContent, computerContent = '') {
  return `<divelog program='subsurface' version='3'>
    <divesites><site uuid=' a1' name='North Wall' gps='7.5 134.25'/></divesites>
    <dives><trip><dive divesiteid=' a1' visibility='5' date='2025-04-17' time='11:49:23' duration='66:50 min'>
      ${diveContent}
      <divecomputer><depth max='30.5 m' mean='15.25 m'/>${computerContent}</divecomputer>
    </dive></trip></dives></divelog>`;
}

it('every field of a dive is read', () => {
  const logbook = createLogbook(
    `<buddy>Buddy A</buddy><suit>5 mm</suit><notes>Rays &amp; sharks</notes>
     <cylinder size='12.0 l' o2='32.0%' start='200.0 bar' end='60.0 bar'/>
     <weightsystem weight='4.0 kg'/><weightsystem weight='1.5 kg'/>`,
    `<temperature water='0.0 C'/>
     <sample time='0:10 min' depth='2.0 m'/><sample time='1:20 min' depth='9.5 m'/>`,
  );
  expect(parseFirstDive(logbook).fields).toMatchObject({
    dateTime: '2025-04-17T11:49',
    activity: 'scuba',
    maxDepthM: 30.5,
    avgDepthM: 15.25,
    durationMin: 67,
    waterTempC: 0,
    suit: '5 mm',
    tankL: 12,
    weightsKg: 5.5,
    startPressureBar: 200,
    endPressureBar: 60,
    oxygenPercent: 32,
    buddy: 'Buddy A',
    notes: 'Rays & sharks',
    depthProfile: '10:2 80:9.5',
  });
});

it('a dive is linked to its site', () => {
  expect(parseFirstDive(createLogbook('')).site).toEqual({
    name: 'North Wall',
    position: { lat: 7.5, lon: 134.25 },
  });
});

it('the inline location of format 2 is the site', () => {
  const logbook = createLogbook(
    "<location gps='1.5 2.5'>Pier</location>",
  ).replace("divesiteid=' a1'", '');
  expect(parseFirstDive(logbook).site).toEqual({
    name: 'Pier',
    position: { lat: 1.5, lon: 2.5 },
  });
});

it('a visibility rating is not read as metres', () => {
  expect(parseFirstDive(createLogbook('')).fields.visibilityM).toBeNull();
});

it('pressures and temperature that only the samples have are read', () => {
  const logbook = createLogbook(
    '',
    `<sample time='0:10 min' depth='2 m' temp='24.0 C' pressure0='205.0 bar'/>
     <sample time='9:10 min' depth='9 m' temp='21.0 C' pressure0='70.0 bar'/>`,
  );
  expect(parseFirstDive(logbook).fields).toMatchObject({
    waterTempC: 21,
    startPressureBar: 205,
    endPressureBar: 70,
  });
});

it('the tank is the one in use at the deepest point', () => {
  const logbook = createLogbook(
    `<cylinder size='7.0 l' o2='80.0%'/><cylinder size='24.0 l' o2='28.0%'/>`,
    `<event time='1:00 min' name='gaschange' cylinder='1'/>
     <event time='50:00 min' name='gaschange' cylinder='0'/>
     <sample time='9:00 min' depth='30 m'/><sample time='51:00 min' depth='6 m'/>`,
  );
  expect(parseFirstDive(logbook).fields).toMatchObject({
    tankL: 24,
    oxygenPercent: 28,
  });
});

it('pressures of 0 were not recorded', () => {
  const logbook = createLogbook("<cylinder start='0.0 bar' end='0.0 bar'/>");
  expect(parseFirstDive(logbook).fields).toMatchObject({
    startPressureBar: null,
    endPressureBar: null,
  });
});

it('a separator before the first buddy is removed', () => {
  const logbook = createLogbook('<buddy>, Buddy A</buddy>');
  expect(parseFirstDive(logbook).fields.buddy).toBe('Buddy A');
});

it('Freedive mode is skin diving', () => {
  const logbook = createLogbook('').replace(
    '<divecomputer>',
    "<divecomputer dctype='Freedive'>",
  );
  expect(parseFirstDive(logbook).fields.activity).toBe('skin');
});

it('a dive without a depth is reported with its line', () => {
  const logbook = createLogbook('').replace("max='30.5 m'", '');
  expect(parseLogbook(logbook).errors).toEqual([
    { row: 3, field: 'maxDepthM', code: 'required', isDiveSkipped: true },
  ]);
});

it('a dive that was only planned is skipped with its reason', () => {
  const logbook = createLogbook('').replace(
    '<divecomputer>',
    "<divecomputer model='planned dive'>",
  );
  expect(parseLogbook(logbook)).toEqual({
    dives: [],
    errors: [{ row: 3, code: 'plannedDive', isDiveSkipped: true }],
  });
});

it('a dive with both a plan and a recording is read from the recording', () => {
  const logbook = createLogbook(
    "<divecomputer model='planned dive'><depth max='40.0 m'/></divecomputer>",
  );
  expect(parseFirstDive(logbook).fields.maxDepthM).toBe(30.5);
});
