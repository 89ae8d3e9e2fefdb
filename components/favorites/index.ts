export * from './FavoriteButton';
export * from './FavoritesScreen';
