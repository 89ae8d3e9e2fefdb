/** The sources of the app's data, in the wording that each asks for. `role` selects a translated caption. */
export const CREDITS = [
  {
    role: 'positions',
    name: '© OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    role: 'positionsAndRanges',
    name: 'Reef Life Survey; Australia’s Integrated Marine Observing System (IMOS), enabled by NCRIS',
    url: 'https://doi.org/10.1038/sdata.2014.7',
  },
  {
    role: 'positions',
    name: 'Global Coral-Bleaching Database',
    url: 'https://doi.org/10.1038/s41597-022-01121-y',
  },
  {
    role: 'positions',
    name: 'Wikipedia and Wikidata contributors',
    url: 'https://www.wikidata.org/',
  },
  {
    role: 'positions',
    name: 'NOAA National Marine Sanctuaries; Palm Beach County',
    url: 'https://sanctuaries.noaa.gov/',
  },
  {
    role: 'positions',
    name: 'Korea’s register of uninhabited islets; KHOA; Snorky',
    url: 'https://www.khoa.go.kr/',
  },
  {
    role: 'positions',
    name: 'Dive Atlas',
    url: 'https://github.com/hinahina-vr/dive-atlas',
  },
  {
    role: 'positions',
    name: 'Taiwan Tourism Administration; Reef Check Taiwan; Hong Kong Underwater Association',
    url: 'https://www.taiwan.net.tw/',
  },
  { role: 'species', name: 'iNaturalist', url: 'https://www.inaturalist.org/' },
  {
    role: 'species',
    name: 'WoRMS; FAO ASFIS; NIBR; JAMSTEC BISMaL; JAF; EDRDG; Catalogue of Life China',
    url: 'https://www.marinespecies.org/',
  },
  {
    role: 'weather',
    name: 'Weather data by Open-Meteo.com (CC BY 4.0)',
    url: 'https://open-meteo.com/',
  },
  {
    role: 'tides',
    name: 'Neaps tide database: NOAA, TICON-4 (CC BY 4.0)',
    url: 'https://github.com/openwatersio/tide-database',
  },
  {
    role: 'countries',
    name: 'Unicode CLDR; country-coder',
    url: 'https://cldr.unicode.org/',
  },
] as const;
