export const favorites = {
  title: 'Favorites',
  add: 'Add to favorites',
  remove: 'Remove from favorites',
  recent: 'Recently added',
  empty: {
    title: 'No favorites yet',
    message:
      'Tap the heart on a spot to see its week ahead here. Its forecast is saved for when you have no signal.',
    action: 'Explore spots',
  },
};
