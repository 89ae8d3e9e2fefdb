import type { InitialState } from '@react-navigation/native';
import { AppRoot, type NativeComponents } from './components/common';
import { RootNavigator } from './components/navigation';
import type { DeviceServices } from './services/device-services';

interface AppProps {
  deviceServices: DeviceServices;
  nativeComponents: NativeComponents;
  /** The screens to open at launch. The default is the Explore tab. */
  initialNavigationState?: InitialState;
}

export function App({
  deviceServices,
  nativeComponents,
  initialNavigationState,
}: AppProps) {
  return (
    <AppRoot
      deviceServices={deviceServices}
      nativeComponents={nativeComponents}
    >
      <RootNavigator initialState={initialNavigationState} />
    </AppRoot>
  );
}
