import { expect, jest, test } from '@jest/globals';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createToastStore } from '../../stores/toast-store';
import { createI18n } from '../../translation';
import { AppContext } from './app-context';
import { ConfirmDialog } from './ConfirmDialog';
import { HEADER_HEIGHT } from './HeaderBar';
import { Screen } from './Screen';
import { ToastHost } from './ToastHost';

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

async function openKeyboard(rootViewHeight: number) {
  await fireEventAsync(screen.root, 'layout', {
    persist: noop,
    nativeEvent: { layout: { y: 0, height: rootViewHeight } },
  });
  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      { endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT } },
    ),
  );
}

test("the keyboard covers a screen's bottom inset and nothing else", async () => {
  await renderAsync(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen />
    </SafeAreaInsetsContext>,
  );
  await openKeyboard(WINDOW_HEIGHT - INSETS.top - HEADER_HEIGHT);
  expect(screen.root).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
  });
});

test('the area for toasts ends above the keyboard', async () => {
  await renderAsync(
    <AppContext value={{ stores: { toast: createToastStore() } }}>
      <ToastHost />
    </AppContext>,
  );
  await openKeyboard(WINDOW_HEIGHT);
  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('a confirmation dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderAsync(
    <I18nextProvider i18n={createI18n('en')}>
      <PaperProvider>
        <ConfirmDialog isOpen />
      </PaperProvider>
    </I18nextProvider>,
  );
  expect(dismissKeyboard).toHaveBeenCalled();
});
