import type { ParseKeys } from 'i18next';
import type { RootStackParamList } from './routes';

/** The header of any other screen shows the wordmark, unless the screen sets its own title. */
export const SCREEN_TITLE_KEYS: Partial<
  Record<keyof RootStackParamList, ParseKeys>
> = {
  About: 'about.title',
  Achievements: 'achievements.title',
  BlockedAuthors: 'reviews.blocked.title',
  Collection: 'encyclopedia.collection.title',
  CountryPicker: 'mySpots.country.label',
  DeleteAccount: 'settings.deleteAccount.title',
  DisplayName: 'signIn.displayName.label',
  Favorites: 'favorites.title',
  ImportExport: 'importExport.title',
  MySpots: 'mySpots.title',
  PositionPicker: 'mySpots.position.chooseOnMap',
  PriorDives: 'settings.priorDives.title',
  Privacy: 'about.privacy.title',
  Recommendations: 'recommendations.title',
  ReviewEditor: 'reviews.own',
  Reviews: 'reviews.title',
  Settings: 'settings.title',
  SpeciesPicker: 'logEditor.speciesPicker.title',
  SpotPicker: 'logEditor.spotPicker.title',
  Stats: 'stats.title',
  Sync: 'sync.title',
};
