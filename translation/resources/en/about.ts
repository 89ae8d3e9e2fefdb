export const about = {
  title: 'About Sumbi',
  nameOrigin:
    'Named after sumbisori, the whistle of Jeju’s free divers as they surface.',
  version: 'Version {{version}}',
  catalogTitle: 'About the catalogue',
  catalogNote:
    'Descriptions, depths, grades and illustrations were written and drawn by an AI model, not surveyed. Positions and species were checked against the public records below where those exist. Always confirm a dive with a local operator.',
  creditsTitle: 'Data sources',
  creditRoles: {
    positions: 'Spot positions',
    positionsAndRanges: 'Spot positions and species ranges',
    species: 'Species names and ranges',
    weather: 'Weather and sea forecasts',
    tides: 'Tide stations',
    countries: 'Country names and borders',
  },
};
