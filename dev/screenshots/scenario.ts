import type { Language } from '@sumbi/models/language';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { AppRoute } from '../navigation-state';
import type { DevServer } from '../server';
import type { TEST_LOGINS } from '../test-logins';

export interface ScenarioContext {
  page: Page;
  server: DevServer;
  language: Language;
  t: TFunction;
  /** Signs the device in to a test login whose data is reset first. Call it before `openApp`. */
  signIn(login: keyof typeof TEST_LOGINS): Promise<void>;
  /** Launches the app on `route`. Device storage survives between calls within a scenario. */
  openApp(
    route: AppRoute,
    parameters?: { position?: string; camera?: 'denied' },
  ): Promise<void>;
  /** Presses the visible control whose accessible name contains `name`. */
  pressControl(
    name: string,
    role?: 'button' | 'checkbox' | 'radio' | 'tab',
  ): Promise<void>;
  /** Scrolls the element with `text` to the top of its scroll view. */
  scrollToText(text: string): Promise<void>;
  /** Saves the current screen under `name`. */
  captureScreen(name: string): Promise<void>;
}

/** Drives a fresh installation through one flow and captures its screens. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
