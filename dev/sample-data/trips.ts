import type { DiveLog } from '@sumbi/models/records';
import { JEJU_MY_SPOT_ID, OKINAWA_MY_SPOT_ID } from './spots';

interface SampleTrip {
  /** The number of days from the trip's first day to today. */
  daysAgo: number;
  /** The spots dived on each day. */
  spotIdsByDay: string[][];
  buddy: string | null;
  /** The water temperature in March and in September. */
  waterTempRangeC: [number, number];
  visibilityM: number;
  depthLimitM: number;
  oxygenPercent: number;
  tankL: number;
  hasDepthProfiles: boolean;
}

const JEJU = {
  waterTempRangeC: [15, 26],
  visibilityM: 12,
  oxygenPercent: 21,
  tankL: 11.1,
} satisfies Partial<SampleTrip>;

const OKINAWA = {
  waterTempRangeC: [22, 29],
  visibilityM: 25,
  oxygenPercent: 21,
  tankL: 12,
} satisfies Partial<SampleTrip>;

const TROPICS = {
  waterTempRangeC: [27, 29],
  visibilityM: 25,
  oxygenPercent: 32,
  tankL: 11.1,
} satisfies Partial<SampleTrip>;

/** From oldest to newest. */
export const SAMPLE_TRIPS: SampleTrip[] = [
  {
    ...JEJU,
    daysAgo: 560,
    buddy: 'Dive center instructor',
    depthLimitM: 14,
    hasDepthProfiles: false,
    spotIdsByDay: [
      [JEJU_MY_SPOT_ID, JEJU_MY_SPOT_ID],
      ['kr-munseom', 'kr-munseom'],
    ],
  },
  {
    ...TROPICS,
    daysAgo: 415,
    buddy: 'Sample Buddy A',
    depthLimitM: 18,
    oxygenPercent: 21,
    hasDepthProfiles: false,
    spotIdsByDay: [
      ['ph-panagsama-sardine-run', 'ph-pescador-island'],
      ['ph-pescador-island', 'ph-panagsama-sardine-run'],
      [],
      ['ph-balicasag-black-forest', 'ph-balicasag-sanctuary', 'ph-napaling'],
    ],
  },
  {
    ...TROPICS,
    daysAgo: 290,
    buddy: 'Sample Buddy A, Sample Buddy B',
    depthLimitM: 28,
    hasDepthProfiles: false,
    spotIdsByDay: [
      ['pw-german-channel', 'pw-big-drop-off'],
      ['pw-blue-holes', 'pw-blue-corner', 'pw-german-channel'],
      ['pw-blue-corner', 'pw-ulong-channel'],
      ['pw-helmet-wreck', 'pw-chandelier-cave'],
    ],
  },
  {
    ...JEJU,
    daysAgo: 222,
    buddy: null,
    depthLimitM: 24,
    hasDepthProfiles: false,
    spotIdsByDay: [['kr-seongsan-ilchulbong', 'kr-udo'], ['kr-munseom']],
  },
  {
    ...OKINAWA,
    daysAgo: 186,
    buddy: 'Sample Buddy B',
    depthLimitM: 26,
    hasDepthProfiles: false,
    spotIdsByDay: [
      ['jp-kuroshima-twin-rock', 'jp-aka-nishibama', 'jp-furuzamami-beach'],
      ['jp-shimozone'],
    ],
  },
  {
    ...TROPICS,
    daysAgo: 138,
    buddy: 'Sample Buddy A',
    depthLimitM: 29,
    hasDepthProfiles: true,
    spotIdsByDay: [
      ['id-usat-liberty', 'id-tulamben-drop-off', 'id-usat-liberty'],
      ['id-jemeluk-bay', 'id-padang-bai-blue-lagoon'],
      ['id-crystal-bay', 'id-penida-manta-point', 'id-sd-point'],
    ],
  },
  {
    ...JEJU,
    daysAgo: 90,
    buddy: 'Sample Buddy C',
    depthLimitM: 32,
    hasDepthProfiles: false,
    spotIdsByDay: [
      ['kr-seopseom', 'kr-beomseom', 'kr-munseom'],
      ['kr-munseom', 'kr-jigwido'],
    ],
  },
  {
    ...JEJU,
    daysAgo: 48,
    buddy: 'Sample Buddy C',
    depthLimitM: 27,
    hasDepthProfiles: true,
    spotIdsByDay: [
      ['kr-chagwido', 'kr-hyeongjeseom'],
      ['kr-beomseom', 'kr-munseom'],
    ],
  },
  {
    ...OKINAWA,
    daysAgo: 3,
    buddy: 'Sample Buddy A',
    depthLimitM: 24,
    hasDepthProfiles: false,
    spotIdsByDay: [
      ['jp-sunabe-seawall', OKINAWA_MY_SPOT_ID],
      ['jp-manza-dream-hole', 'jp-cape-maeda-blue-cave'],
    ],
  },
];

const WITHOUT_SCUBA = {
  avgDepthM: null,
  tankL: null,
  startPressureBar: null,
  endPressureBar: null,
  oxygenPercent: null,
  notes: null,
};

/** The fields that differ at the spots visited without a tank. */
export const OVERRIDES_BY_SPOT_ID: Record<string, Partial<DiveLog>> = {
  'ph-napaling': { ...WITHOUT_SCUBA, activity: 'skin', maxDepthM: 8 },
  'jp-aka-nishibama': { ...WITHOUT_SCUBA, activity: 'skin', maxDepthM: 9.5 },
  'jp-furuzamami-beach': {
    ...WITHOUT_SCUBA,
    activity: 'snorkel',
    maxDepthM: 2,
    weightsKg: null,
  },
};

/** Assigned to the dives in rotation. */
export const SAMPLE_NOTES = [
  'Relaxed dive. Spent the safety stop practicing hovering.',
  null,
  'Light current at the start, slack by the turn.',
  'Slow to equalize on the way down, fine after 6 m.',
  null,
  'Could drop a kilo next time.',
  'Choppy on the surface, calm below.',
  'Flat calm. Had the whole site to ourselves.',
];
