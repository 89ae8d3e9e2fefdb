import type { InitialState } from '@react-navigation/native';
import type {
  RootStackParamList,
  TabParamList,
} from '../components/navigation/routes';

type ParamList = RootStackParamList & TabParamList;

/** A tab or a stack screen, with its parameters. */
export type AppRoute = {
  [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] };
}[keyof ParamList];

const TAB_NAMES: string[] = [
  'Explore',
  'Encyclopedia',
  'Logbook',
  'Profile',
] satisfies (keyof TabParamList)[];

/** Returns the state that opens the app on `route`. A stack screen opens above the Explore tab. */
export function createNavigationState(route: AppRoute): InitialState {
  return TAB_NAMES.includes(route.name)
    ? { routes: [{ name: 'Tabs', state: { routes: [route] } }] }
    : { routes: [{ name: 'Tabs' }, route] };
}
