import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCoordinates } from '.';

describe('parseCoordinates', () => {
  it.each([
    '33.225, 126.565',
    '33.225,126.565',
    '33.225\t126.565',
    '(33.225, 126.565)',
    '\u202a+33.225 +126.565\u202c',
    '33,225 126,565',
    '33,225, 126,565',
    '33,225,126,565',
    '33,225; 126,565',
    '33.2250° N, 126.5650° E',
    'n33.225 e126.565',
    '126.565E 33.225N',
    "33°13.5'N 126°33.9'E",
    'N 33 13,500 E 126 33,900',
    '33º13.5´N / 126˚33.9´E',
    '33-13.5N 126-33.9E',
    '33°13\'30"N 126°33\'54"E',
    '33°13′30″N126°33′54″E',
    '33°13’30”N, 126°33’54”E',
    '33 13 30 126 33 54',
    '33:13:30 126:33:54',
    '３３．２２５，　１２６．５６５',
    '３３。２２５、１２６。５６５',
    'Ｎ３３°１３．５′　Ｅ１２６°３３．９′',
    '北緯33度13分30秒 東経126度33分54秒',
    '北纬33.225°，东经126.565°',
    '북위 33도 13분 30초 동경 126도 33분 54초',
  ])('reads %s as 33.225 north, 126.565 east', text => {
    expect(parseCoordinates(text)).toEqual({
      status: 'parsed',
      position: { lat: 33.225, lon: 126.565 },
    });
  });

  it.each([
    ['-16.5, -145.75', -16.5, -145.75],
    ['−16,5 −145,75', -16.5, -145.75],
    ['ー１６．５、－１４５．７５', -16.5, -145.75],
    ["16°30'S 145°45'W", -16.5, -145.75],
    ["-0°30' 130°30'", -0.5, 130.5],
    ['43,2 5,4', 43.2, 5.4],
    ['33, 5', 33, 5],
    ['33 126', 33, 126],
    ['0, 0', 0, 0],
    ['90S 180W', -90, -180],
  ])('reads %s as %d, %d', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      status: 'parsed',
      position: { lat, lon },
    });
  });

  it.each([
    ['', 'unrecognized'],
    ['Munseom', 'unrecognized'],
    ['33.2.5, 126.5', 'unrecognized'],
    ['33.2, 126.5, 18', 'unrecognized'],
    ['33.225', 'singleCoordinate'],
    ['33 13.5', 'singleCoordinate'],
    ['33°13\'30"N', 'singleCoordinate'],
    ['33,5', 'ambiguousComma'],
    ['-8.7 S, 115.5 E', 'signAndDirection'],
    ['33.2 N, 26.5 N', 'sameAxis'],
    ["33°75'N 126°34'E", 'minutesOutOfRange'],
    ['126.565, 33.225', 'longitudeFirst'],
    ['91, 126', 'outOfRange'],
    ['33, 181', 'outOfRange'],
    ['126 N, 33 E', 'outOfRange'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseCoordinates(text)).toEqual({ status: 'invalid', error });
  });

  it('returns both interpretations of ambiguous text', () => {
    expect(parseCoordinates('33,5,126')).toEqual({
      status: 'ambiguous',
      candidates: [
        { lat: 33, lon: 5.126 },
        { lat: 33.5, lon: 126 },
      ],
    });
  });

  it('reads any position written with decimal commas', () => {
    const generateDegrees = (limit: number) =>
      fc
        .integer({ min: -limit * 1e4, max: limit * 1e4 })
        .map(value => value / 1e4);

    fc.assert(
      fc.property(generateDegrees(90), generateDegrees(180), (lat, lon) => {
        const text = `${lat.toFixed(4)} ${lon.toFixed(4)}`.replaceAll('.', ',');

        expect(parseCoordinates(text)).toEqual({
          status: 'parsed',
          position: { lat, lon },
        });
      }),
      { seed: 1 },
    );
  });
});
