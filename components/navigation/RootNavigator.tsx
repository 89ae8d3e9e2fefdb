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
import { AboutScreen } from '../about';
import { HeaderBar, IconButton } from '../common';
import { SettingsScreen } from '../settings';
import type { RootStackParamList } from './routes';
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
          name="Settings"
          component={SettingsScreen}
          options={{ title: t('settings.title') }}
        />
        <Stack.Screen
          name="About"
          component={AboutScreen}
          options={{ title: t('about.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
