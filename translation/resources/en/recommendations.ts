export const recommendations = {
  title: 'Where to dive',
  tabs: {
    today: 'Today',
    season: 'Season',
  },
  scopes: {
    nearby: 'Within {{radius}}',
    worldwide: 'Worldwide',
  },
  bestNow: 'Best right now',
  bestOnDate: 'Best on {{date}}',
  noneNearby:
    'No spot within {{radius}} can be recommended, so these are the best worldwide.',
  locating: 'Finding your location…',
  emptyDay: {
    title: 'No forecast to rank',
    message: 'Recommendations by season work without one.',
    action: 'See what’s in season',
  },
  unsuitableDay: {
    title: 'No spot to recommend',
    message:
      'Conditions are dangerous or unknown, or the spots are closed. Try another day.',
  },
  bestInMonth: 'At their best in {{month}}',
  bestMonths: 'Best: {{months}}',
  emptySeason: {
    title: 'Nothing is in season here',
    message: 'Try the other hemisphere.',
  },
};
