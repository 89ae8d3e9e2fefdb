import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Position } from '@sumbi/models/geo';
import type { DiveGrouping } from '@sumbi/models/logbook';
import type { MediaItem } from '@sumbi/models/records';

export type TabParamList = {
  Explore: undefined;
  Encyclopedia: undefined;
  Logbook: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `forecastDate` selects a day of the forecast. */
  SpotDetail: { spotId: string; forecastDate?: string };
  Recommendations: undefined;
  Favorites: undefined;
  Reviews: { spotId: string };
  ReviewEditor: { spotId: string };
  BlockedAuthors: undefined;
  MySpots: undefined;
  MySpotDetail: { spotId: string };
  SpeciesDetail: { speciesId: string };
  Collection: undefined;
  LogDetail: { logId: string };
  MediaViewer: {
    items: Pick<MediaItem, 'id' | 'kind'>[];
    initialIndex: number;
  };
  Stats: undefined;
  Achievements: undefined;
  ImportExport: undefined;
  SignIn: undefined;
  Sync: undefined;
  Settings: undefined;
  DisplayName: undefined;
  PriorDives: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Privacy: undefined;
  /** Without `spotId` it creates a spot, optionally from `newSpot`. `isSyncError` edits the spot's rejected version. */
  MySpotEditor: {
    spotId?: string;
    isSyncError?: boolean;
    newSpot?: { id: string; name: string };
    /** Set by a picker when it returns to the editor. */
    selection?: { position: Position } | { countryCode: string | null };
  };
  PositionPicker: { position: Position | null };
  CountryPicker: { countryCode: string | null };
  /** Without `logId` it creates a log, optionally at `spotId`. `isSyncError` edits the log's rejected version. */
  LogEditor: {
    logId?: string;
    spotId?: string;
    isSyncError?: boolean;
    /** Set by a picker when it returns to the editor. */
    selection?: { spotId: string } | { speciesIds: string[] };
  };
  /** `editorKey` is the route key of the Log Editor that receives the selection. */
  SpotPicker: { editorKey: string; spotId?: string };
  SpeciesPicker: { editorKey: string; spotId?: string; speciesIds: string[] };
  DiveGroup: { grouping: DiveGrouping; value: string | null; query: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
