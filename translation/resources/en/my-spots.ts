export const mySpots = {
  title: 'My Spots',
  add: 'Add a spot',
  pinLabel: '{{name}}, My Spot',
  diveCount_one: '{{count, number}} dive',
  diveCount_other: '{{count, number}} dives',
  depth: 'Max {{depth}}',
  noPosition: 'No position yet',
  noMatch: {
    title: 'Nothing matches',
    message: 'Try another spelling.',
  },
  list: {
    search: 'Search name, country or notes',
    emptyTitle: 'Keep your own spots',
    emptyMessage:
      'Add a house reef, a quarry or a wreck that isn’t listed, to get its forecast and log dives there. Only you can see it.',
    offline: 'No connection. Scores update when you’re back online.',
    unavailable: 'Some scores are unavailable right now.',
  },
  detail: {
    private: 'Only you can see this spot',
    forecastScope:
      'Waves and water temperature are for the nearest sea, not for lakes or cenotes.',
    addPositionMessage:
      'Add a position to see the conditions and the 7-day forecast here.',
    addPosition: 'Add position',
    delete: 'Delete spot',
    deleteTitle: 'Delete this spot?',
    deleteMessage:
      'It is removed from all your phones. Any dives you logged here stay in your logbook.',
  },
  missing: {
    title: 'This spot was deleted',
  },
  editor: {
    newTitle: 'New spot',
    editTitle: 'Edit spot',
    rejected: 'This version didn’t sync. Check it and save it again.',
    name: 'Name',
    nameHint: 'A name is all you need. The rest can wait.',
    difficulty: 'Difficulty',
    maxDepth: 'Max depth',
    activities: 'Activities',
    notes: 'Notes',
    notesPlaceholder: 'Entry point, parking, currents…',
  },
  position: {
    label: 'Coordinates',
    hint: 'Type or paste the latitude, then the longitude.',
    readAs: 'Read as {{coordinates}}',
    chooseOnMap: 'Choose on map',
    useLocation: 'Use my location',
    deniedMessage: 'Allow it in Settings to mark the spot where you are now.',
    mapHint: 'Move the map until the pin is on your spot.',
    confirm: 'Use this position',
    errors: {
      unrecognized:
        'Write it like 33.2264, 126.5661 or 33°13.58′N 126°33.97′E.',
      singleCoordinate:
        'This reads as one coordinate. Enter the latitude, a comma and a space, then the longitude.',
      ambiguousComma:
        'The comma could be a decimal mark or a separator. Put a comma and a space between latitude and longitude.',
      ambiguous:
        'This could mean {{first}} or {{second}}. Put N or S after the latitude, and E or W after the longitude.',
      signAndDirection:
        'Use either a minus sign or a compass letter, not both.',
      sameAxis: 'One coordinate needs N or S, and the other E or W.',
      minutesOutOfRange: 'Minutes and seconds must be below 60.',
      longitudeFirst:
        'The first number is too large for a latitude. If it is the longitude, swap the two.',
      outOfRange: 'Latitude goes up to 90° and longitude up to 180°.',
    },
  },
  country: {
    label: 'Country or region',
    none: 'None',
    search: 'Search countries and regions',
  },
};
