export const encyclopedia = {
  search: 'Search marine life',
  allCategories: 'All',
  categories: {
    fish: 'Fish',
    cephalopod: 'Cephalopods',
    crustacean: 'Crustaceans',
    mammal: 'Mammals',
    reptile: 'Reptiles',
    coral: 'Corals',
    other: 'Other life',
  },
  collectedSpecies: '{{name}}, collected',
  uncollectedSpecies: '{{name}}, not collected',
  progress: '{{collectedCount, number}} of {{totalCount, number}} collected',
  progressAfterCount: 'of {{totalCount, number}} collected',
  sort: {
    title: 'Sort by',
    spotCount: 'Most common first',
    name: 'Name',
    size: 'Largest first',
  },
  noMatches: {
    title: 'No species found',
    message:
      'Try a shorter name, a name in another language, or the scientific name.',
    otherCategories: 'There are matches in other categories.',
    searchAll: 'Search all categories',
    showAll: 'Show all species',
  },
  missing: {
    title: 'Species not found',
    message: 'It is no longer in the encyclopedia.',
  },
  category: 'Category',
  size: 'Size',
  maxSize: 'Up to {{size}}',
  hazards: {
    venomousSpines: 'Venomous spines. Watch where you put your hands and feet.',
    venomousBite:
      'Venomous bite. Never handle it, and get emergency help if bitten.',
    sting: 'Stings on contact. Cover your skin and don’t touch.',
    bite: 'Can bite. Keep your distance, and never feed or corner it.',
    sharpSpines: 'Sharp spines that can cut. Don’t touch.',
    toxic: 'Poisonous. Never eat or handle it.',
    largeAnimal:
      'Large and powerful. Give it room, and stay clear of its tail.',
  },
  spots: {
    title: 'Dive spots',
    showOnMap: 'Show on map',
    sort: {
      distance: 'Nearest first',
      score: 'Best conditions first',
    },
    locate: 'Sort by distance',
    empty: 'No spot in Sumbi lists this species yet.',
  },
  sightings: {
    title: 'Your sightings',
    first: 'First seen',
    marked: 'Marked as seen',
    mark: 'Mark as seen',
    unmark: 'Remove mark',
    showMore: 'Show more dives',
  },
  collection: {
    title: 'Collection',
    sightings: 'First sightings',
    empty: {
      title: 'Start your collection',
      message:
        'Add the species you saw to a dive, or mark them as seen in the encyclopedia.',
    },
    seeAll: 'All sightings',
  },
  open: 'Open the encyclopedia',
};
