import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { createNavigationState } from '../../dev/navigation-state';
import { TextDateTimePicker } from '../../dev/stand-ins/TextDateTimePicker';
import { TestMapView } from './TestMapView';
import { TestVideoPlayer } from './TestVideoPlayer';

/**
 * Launches the app on `device`, optionally at a `route` such as
 * `{ name: 'SpotDetail', params: { spotId } }` or `{ name: 'Profile' }`.
 */
export async function renderApp(device, { route, nativeComponents } = {}) {
  await renderAsync(
    <App
      deviceServices={device.services}
      nativeComponents={{
        MapView: TestMapView,
        DateTimePicker: TextDateTimePicker,
        VideoPlayer: TestVideoPlayer,
        VideoPoster: () => null,
        ...nativeComponents,
      }}
      initialNavigationState={route && createNavigationState(route)}
    />,
  );
}

/** Terminates the app and launches it again with the same device storage. */
export async function restartApp(device, options) {
  await screen.unmountAsync();
  await renderApp(device, options);
}

/** Waits for the control with `role` and accessible `name`, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the text input labelled `label`, then replaces its text. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
