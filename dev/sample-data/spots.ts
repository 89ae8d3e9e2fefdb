import type { RecordInput } from '@sumbi/models/records';
import { getSampleId } from './sample-id';

export const JEJU_MY_SPOT_ID = getSampleId(1001);
export const OKINAWA_MY_SPOT_ID = getSampleId(1002);

export const SAMPLE_FAVORITE_SPOT_IDS = [
  'kr-munseom',
  'jp-cape-maeda-blue-cave',
  'pw-blue-corner',
  'id-usat-liberty',
  'id-penida-manta-point',
];

export const SAMPLE_MY_SPOTS: RecordInput<'mySpot'>[] = [
  {
    id: JEJU_MY_SPOT_ID,
    name: 'Bomok training cove',
    lat: 33.2372,
    lon: 126.6018,
    countryCode: 'KR',
    difficulty: 'beginner',
    maxDepthM: 9,
    activities: ['scuba', 'snorkel'],
    notes: 'Sheltered in a north wind. Enter by the steps at high tide.',
  },
  {
    id: OKINAWA_MY_SPOT_ID,
    name: 'Onna house reef',
    lat: 26.4995,
    lon: 127.8402,
    countryCode: 'JP',
    difficulty: 'intermediate',
    maxDepthM: 18,
    activities: ['scuba', 'skin'],
  },
  { id: getSampleId(1003), name: 'Unnamed pinnacle' },
];
