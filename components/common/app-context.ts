import { createContext, useContext, type Context } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { DeviceServices } from '../../services/device-services';
import type { Stores } from '../../stores';
import type { Formatter } from '../../translation/formatter';
import type { NativeComponents } from './native-components';

interface AppContextValue {
  deviceServices: DeviceServices;
  nativeComponents: NativeComponents;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);
export const FormatterContext = createContext<Formatter | undefined>(undefined);

function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error('The component is rendered outside AppRoot.');
  }
  return value;
}

export const useDeviceServices = () =>
  useRequiredContext(AppContext).deviceServices;
export const useNativeComponents = () =>
  useRequiredContext(AppContext).nativeComponents;
export const useStores = () => useRequiredContext(AppContext).stores;
export const useFormatter = () => useRequiredContext(FormatterContext);

/** Subscribes to part of one store. `selector` must return a stable value, not a new object. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}
