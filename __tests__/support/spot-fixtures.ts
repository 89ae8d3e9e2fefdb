import { openLocalStorage } from '../../services/local-storage';
import { createTestDevice } from './test-device';

export const MUNSEOM = {
  id: 'munseom',
  name: { en: 'Munseom', ko: '문섬' },
  aliases: [],
  countryCode: 'KR',
  regionId: 'jeju',
  regionName: { en: 'Jeju', ko: '제주' },
  timeZone: 'Asia/Seoul',
  lat: 33.2274,
  lon: 126.5676,
  positionSource: 'survey:1',
  difficulty: 'intermediate',
  minDepthM: 5,
  maxDepthM: 35,
  activities: ['scuba', 'skin'],
  siteTypes: ['wall', 'rockyReef'],
  entryTypes: ['boat'],
  waterType: 'sea',
  hazards: ['surge', 'boatTraffic'],
  bestMonthsNorth: [9, 10],
  closedMonths: [],
  speciesIds: [],
  description: { en: 'A volcanic islet with soft corals.' },
};

function createSpot(id, name, region, fields) {
  return {
    ...MUNSEOM,
    id,
    name: { en: name },
    regionId: region,
    regionName: { en: region },
    ...fields,
  };
}

export const CAPE_KRI = createSpot('cape-kri', 'Cape Kri', 'Raja Ampat', {
  countryCode: 'ID',
  lat: -0.556,
  lon: 130.69,
  bestMonthsNorth: [4, 5, 6, 7, 8, 9, 10],
});
export const RICHELIEU = createSpot('richelieu', 'Richelieu Rock', 'Surin', {
  countryCode: 'TH',
  lat: 9.363,
  lon: 98.022,
  positionSource: null,
  closedMonths: [6, 7, 8, 9],
  speciesIds: ['whale-shark'],
});
export const BLUE_HOLE = createSpot('blue-hole', 'Blue Hole', 'Gozo', {
  countryCode: 'MT',
  lat: 36.0531,
  lon: 14.1887,
  difficulty: 'beginner',
});
/** 200 m from the Blue Hole. */
const INLAND_SEA = createSpot('inland-sea', 'Inland Sea', 'Gozo', {
  countryCode: 'MT',
  lat: 36.0537,
  lon: 14.1908,
});

/** Creates an offline phone whose stored catalogue is `spots`, so that no catalogue edit affects the test. */
export function createFixtureDevice({
  spots = [MUNSEOM, CAPE_KRI, RICHELIEU, BLUE_HOLE, INLAND_SEA],
  position,
} = {}) {
  const device = createTestDevice({ position });
  const storage = openLocalStorage(device.services.keyValueStorage);
  storage.writeValue('catalog/spots', { items: spots });
  return device;
}
