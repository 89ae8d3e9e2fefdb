import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createNavigationTheme } from '../../stylesheets/library-themes';
import { useTheme } from '../../stylesheets/theme';
import { AboutScreen, PrivacyScreen } from '../about';
import { AchievementsScreen, UnlockToast } from '../achievements';
import { CollectionScreen, SpeciesDetailScreen } from '../encyclopedia';
import { FavoriteButton, FavoritesScreen } from '../favorites';
import { ImportExportScreen } from '../import-export';
import { LogDetailScreen } from '../log-detail';
import {
  LogEditorScreen,
  SpeciesPickerScreen,
  SpotPickerScreen,
} from '../log-editor';
import { DiveGroupScreen } from '../logbook';
import {
  CountryPickerScreen,
  MySpotDetailScreen,
  MySpotEditorScreen,
  MySpotsScreen,
  PositionPickerScreen,
} from '../my-spots';
import { MediaViewerScreen } from '../media';
import { RecommendationsScreen } from '../recommendations';
import {
  BlockedAuthorsScreen,
  ReviewEditorScreen,
  ReviewsScreen,
} from '../reviews';
import {
  DeleteAccountScreen,
  DisplayNameScreen,
  PriorDivesScreen,
  SettingsScreen,
} from '../settings';
import { SessionWatcher, SignInScreen } from '../sign-in';
import { SpotDetailScreen } from '../spot-detail';
import { StatsScreen } from '../stats';
import { SyncScreen } from '../sync';
import type { RootStackParamList, ScreenProps } from './routes';
import { SCREEN_TITLE_KEYS } from './screen-titles';
import { StackHeader } from './StackHeader';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_bottom',
};

function getSpotDetailOptions({
  route,
}: ScreenProps<'SpotDetail'>): NativeStackNavigationOptions {
  return { headerRight: () => <FavoriteButton spotId={route.params.spotId} /> };
}

export function RootNavigator({
  initialState,
}: {
  initialState?: InitialState;
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={({ route }) => {
          const titleKey = SCREEN_TITLE_KEYS[route.name];
          return {
            title: titleKey && t(titleKey),
            header: props => <StackHeader {...props} />,
            // iOS 26 otherwise treats any swipe to the right as Back, also on a pager, chart or gallery.
            fullScreenGestureEnabled: false,
          };
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="SpotDetail"
          component={SpotDetailScreen}
          options={getSpotDetailOptions}
        />
        <Stack.Screen name="MySpots" component={MySpotsScreen} />
        <Stack.Screen name="MySpotDetail" component={MySpotDetailScreen} />
        <Stack.Screen name="MySpotEditor" component={MySpotEditorScreen} />
        <Stack.Screen
          name="PositionPicker"
          component={PositionPickerScreen}
          options={{
            // On iOS, the back gesture would take over a pan to the right.
            gestureEnabled: false,
          }}
        />
        <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
        <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen
          name="Recommendations"
          component={RecommendationsScreen}
        />
        <Stack.Screen name="DiveGroup" component={DiveGroupScreen} />
        <Stack.Screen name="LogDetail" component={LogDetailScreen} />
        <Stack.Screen
          name="LogEditor"
          component={LogEditorScreen}
          options={({ route }) => ({
            title: t(
              route.params.logId ? 'logEditor.editTitle' : 'logEditor.newTitle',
            ),
          })}
        />
        <Stack.Screen name="SpotPicker" component={SpotPickerScreen} />
        <Stack.Screen name="SpeciesPicker" component={SpeciesPickerScreen} />
        <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
        <Stack.Screen name="Collection" component={CollectionScreen} />
        <Stack.Screen name="Stats" component={StatsScreen} />
        <Stack.Screen name="Achievements" component={AchievementsScreen} />
        <Stack.Screen name="ImportExport" component={ImportExportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
        <Stack.Screen name="PriorDives" component={PriorDivesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="MediaViewer"
          component={MediaViewerScreen}
          options={FULL_SCREEN_OPTIONS}
        />
      </Stack.Navigator>
      <SessionWatcher />
      <UnlockToast />
    </NavigationContainer>
  );
}
