export const about = {
  title: 'About Sumbi',
  nameOrigin:
    'Named after sumbisori, the whistle of Jeju’s free divers as they surface.',
  version: 'Version {{version}}',
  catalogTitle: 'About the catalog',
  catalogNote:
    'Descriptions, depths, difficulty levels and illustrations were written and drawn by an AI model, not surveyed. Positions and species were checked against the public records below where those exist. Always confirm a dive with a local operator.',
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
      text: 'Sumbi stores nothing about you on its server until you ask for a sign-in code. There are no ads, analytics or tracking, with or without an account.',
    },
    location: {
      title: 'Your location',
      text: 'Distances and recommendations are calculated on your phone. Your location reaches our server only if you save it as a My Spot or attach a photo or video that includes it.',
    },
    account: {
      title: 'With an account',
      text: 'The server stores your email address, display name, settings, dive logs, photos and videos, favorites, My Spots, collection, achievements, reviews, reports and blocked divers. We email you only sign-in codes. To prevent abuse, sign-in attempts are counted by email and IP address for about a day.',
    },
    media: {
      title: 'Photos and videos',
      text: 'Photos are usually saved again when you attach them, which removes the location where they were taken. Videos, and photos that your phone can’t convert, are uploaded as they are and may still include it. Sumbi never reads that location.',
    },
    phone: {
      title: 'On your phone',
      text: 'A copy of your data stays on this phone, so that Sumbi works at sea. Signing out removes it. On an iPhone, your iCloud or computer backup can include this copy.',
    },
    reviews: {
      title: 'What others see',
      text: 'Other divers see only your reviews, with your display name. When you report a review, only Sumbi’s maintainers see the report.',
    },
    services: {
      title: 'Other services',
      text: 'Apple or Google supplies the map and sees the area you view. An email service delivers your sign-in codes, and a hosting provider may hold the server’s data. For a My Spot’s forecast, our server sends the weather provider a position rounded to about 5 km and nothing about you.\n\nError reports go to Sentry with technical details of your phone, such as its model and system version. A crash report also has a random ID for this installation. No report is linked to your account or includes what you wrote or saved.',
    },
    deletion: {
      title: 'Export and deletion',
      text: 'You can export your logbook at any time. Deleting your account in Settings removes your data from the server at once, and from your other phones when they next connect. Your reviews stay, without your name. Divers who already loaded them see your name until they reload, and it stays in the blocked list of anyone who blocked you. Copies in server backups remain until those backups expire.',
    },
  },
};
