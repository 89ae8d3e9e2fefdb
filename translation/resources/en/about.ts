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
  privacy: {
    title: 'Privacy',
    guests: {
      title: 'Without an account',
      text: 'Sumbi stores nothing about you on its server. There are no ads, analytics or tracking, with or without an account.',
    },
    location: {
      title: 'Your location',
      text: 'Distances and recommendations are worked out on your phone. Your position reaches our server only if you save it as a My Spot, or in a photo or video that carries its location.',
    },
    account: {
      title: 'With an account',
      text: 'The server stores your email address, display name, settings, dive logs, photos and videos, favorites, My Spots, collection and achievements, to keep your phones in sync. Your email is used only for sign-in codes. Sign-in attempts are counted by email and IP address for up to a day, to prevent abuse.',
    },
    reviews: {
      title: 'What others see',
      text: 'Only your reviews, with your display name. Everything else is private. When you report a review, only Sumbi’s maintainers see the report.',
    },
    services: {
      title: 'Other services',
      text: 'Apple or Google supplies the map and sees the area you view. For a My Spot’s forecast, our server sends the weather provider a rounded position and nothing about you. Error reports go to Sentry with your phone’s model and system version, without anything you wrote or saved.',
    },
    deletion: {
      title: 'Export and deletion',
      text: 'You can export your logbook at any time. Deleting your account in Settings removes your data at once, and your reviews stay without your name. Copies in server backups remain until those backups expire.',
    },
  },
};
