import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderApp } from './support/render-app';
import { createTestDevice } from './support/test-device';

test('the back gesture starts only at the edge of the screen', async () => {
  await renderApp(createTestDevice(), { route: { name: 'About' } });
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(topScreen.props.fullScreenSwipeEnabled).toBe(false);
});
