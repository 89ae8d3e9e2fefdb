import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createNavigationTheme } from '../../stylesheets/library-themes';
import { useTheme } from '../../stylesheets/theme';
import { AboutScreen, PrivacyScreen } from '../about';
import { AchievementsScreen, UnlockToast } from '../achievements';
import { HeaderBar, IconButton } from '../common';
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
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function StackHeader({ navigation, options, back }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBar
      title={options.title}
      left={
        back && (
          <IconButton
            icon="arrow-left"
            color="onPrimary"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )
      }
      right={options.headerRight?.({})}
    />
  );
}

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  header: props => <StackHeader {...props} />,
};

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
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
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
        <Stack.Screen
          name="MySpots"
          component={MySpotsScreen}
          options={{ title: t('mySpots.title') }}
        />
        <Stack.Screen name="MySpotDetail" component={MySpotDetailScreen} />
        <Stack.Screen name="MySpotEditor" component={MySpotEditorScreen} />
        <Stack.Screen
          name="PositionPicker"
          component={PositionPickerScreen}
          options={{
            title: t('mySpots.position.chooseOnMap'),
            // On iOS, the back gesture would take over a pan to the right.
            gestureEnabled: false,
          }}
        />
        <Stack.Screen
          name="CountryPicker"
          component={CountryPickerScreen}
          options={{ title: t('mySpots.country.label') }}
        />
        <Stack.Screen
          name="Favorites"
          component={FavoritesScreen}
          options={{ title: t('favorites.title') }}
        />
        <Stack.Screen
          name="Reviews"
          component={ReviewsScreen}
          options={{ title: t('reviews.title') }}
        />
        <Stack.Screen
          name="ReviewEditor"
          component={ReviewEditorScreen}
          options={{ title: t('reviews.own') }}
        />
        <Stack.Screen
          name="BlockedAuthors"
          component={BlockedAuthorsScreen}
          options={{ title: t('reviews.blocked.title') }}
        />
        <Stack.Screen
          name="Sync"
          component={SyncScreen}
          options={{ title: t('sync.title') }}
        />
        <Stack.Screen
          name="Recommendations"
          component={RecommendationsScreen}
          options={{ title: t('recommendations.title') }}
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
        <Stack.Screen
          name="SpotPicker"
          component={SpotPickerScreen}
          options={{ title: t('logEditor.spotPicker.title') }}
        />
        <Stack.Screen
          name="SpeciesPicker"
          component={SpeciesPickerScreen}
          options={{ title: t('logEditor.speciesPicker.title') }}
        />
        <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
        <Stack.Screen
          name="Collection"
          component={CollectionScreen}
          options={{ title: t('encyclopedia.collection.title') }}
        />
        <Stack.Screen
          name="Stats"
          component={StatsScreen}
          options={{ title: t('stats.title') }}
        />
        <Stack.Screen
          name="Achievements"
          component={AchievementsScreen}
          options={{ title: t('achievements.title') }}
        />
        <Stack.Screen
          name="ImportExport"
          component={ImportExportScreen}
          options={{ title: t('importExport.title') }}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: t('settings.title') }}
        />
        <Stack.Screen
          name="About"
          component={AboutScreen}
          options={{ title: t('about.title') }}
        />
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          options={{ title: t('about.privacy.title') }}
        />
        <Stack.Screen
          name="DisplayName"
          component={DisplayNameScreen}
          options={{ title: t('signIn.displayName.label') }}
        />
        <Stack.Screen
          name="PriorDives"
          component={PriorDivesScreen}
          options={{ title: t('settings.priorDives.title') }}
        />
        <Stack.Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          options={{ title: t('settings.deleteAccount.title') }}
        />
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
