import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { DeviceServices } from '../../services/device-services';
import { createStores } from '../../stores';
import { startBackgroundTasks } from '../../stores/background-tasks';
import { createPaperTheme } from '../../stylesheets/library-themes';
import { createThemedStyles, useTheme } from '../../stylesheets/theme';
import { createI18n } from '../../translation';
import { createFormatter } from '../../translation/formatter';
import { AppContext, FormatterContext } from './app-context';
import { CrashScreen } from './CrashScreen';
import type { NativeComponents } from './native-components';
import { ToastHost } from './ToastHost';

type AppRootProps = PropsWithChildren<{
  deviceServices: DeviceServices;
  nativeComponents: NativeComponents;
}>;

function StoreProviders({
  deviceServices,
  nativeComponents,
  children,
}: AppRootProps) {
  const [stores] = useState(() => createStores(deviceServices));
  const context = useMemo(
    () => ({ deviceServices, nativeComponents, stores }),
    [deviceServices, nativeComponents, stores],
  );
  useEffect(
    () => startBackgroundTasks(stores, deviceServices),
    [stores, deviceServices],
  );

  const { i18n } = useTranslation();
  const language = useStore(stores.settings, settings => settings.language);
  const units = useStore(stores.settings, settings => settings.units);
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);
  const formatter = useMemo(
    () =>
      createFormatter({
        language,
        units,
        locale: deviceServices.locale,
        t: i18n.getFixedT(language),
      }),
    [language, units, deviceServices, i18n],
  );

  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <AppContext value={context}>
      <FormatterContext value={formatter}>
        <PaperProvider theme={paperTheme}>
          {children}
          <ToastHost />
        </PaperProvider>
      </FormatterContext>
    </AppContext>
  );
}

/** The app's providers. The stores are inside the error boundary, so a restart reloads them from storage. */
export function AppRoot(props: AppRootProps) {
  const { locale, reportError } = props.deviceServices;
  const styles = useStyles();
  const [i18n] = useState(() => createI18n(locale.language));

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={error => reportError(error)}
          >
            <StoreProviders {...props} />
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
