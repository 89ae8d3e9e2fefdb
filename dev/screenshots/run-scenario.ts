import path from 'node:path';
import type { Browser } from 'playwright-core';
import { createI18n } from '../../translation';
import type { DevServer } from '../server';
import type { Scenario } from './scenario';
import { signInBrowser } from './sign-in';
import type { Variant } from './variants';

const OUTPUT_DIRECTORY = 'out/screenshots';
const ANIMATION_DURATION_MS = 700;

/** Runs in the page. Imitates the system text size, which react-native-web ignores. */
function scaleText(scale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>(
      ':is([dir="auto"], [dir="auto"] span):not([data-scaled])',
    ),
  ];
  const measuredElements = elements.map(element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const {
    element,
    fontFamily,
    fontSize,
    lineHeight,
  } of measuredElements) {
    // Icons and tab labels limit their own scaling on a phone.
    if (
      !fontFamily.includes('MaterialDesignIcons') &&
      !element.closest('[role="tablist"]')
    ) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight =
        lineHeight === 'normal'
          ? lineHeight
          : `${parseFloat(lineHeight) * scale}px`;
      element.dataset.scaled = 'true';
    }
  }
}

interface RunOptions {
  browser: Browser;
  server: DevServer;
  previewUrl: string;
  variantName: string;
  variant: Variant;
}

export async function runScenario(
  scenario: Scenario,
  { browser, server, previewUrl, variantName, variant }: RunOptions,
): Promise<void> {
  const { language, colorScheme, viewport, insets, textScale } = variant;
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
  });
  page.on('pageerror', error => console.error(error));
  // A phone reads these images from its bundle, so they must load in offline scenarios too.
  await page.route('**/assets/*.webp', async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({ body: Buffer.from(await response.arrayBuffer()) });
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  async function captureScreen(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (textScale !== 1) {
      await page.evaluate(scaleText, textScale);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    }
    const outputPath = path.join(
      OUTPUT_DIRECTORY,
      `${name}.${variantName}.png`,
    );
    await page.screenshot({ path: outputPath });
    console.log(outputPath);
  }

  try {
    await scenario({
      page,
      server,
      language,
      t: createI18n(language).t,
      captureScreen,
      signIn: login =>
        signInBrowser(login, { page, server, previewUrl, language }),
      async openApp(route, parameters) {
        const query = new URLSearchParams({
          language,
          route: JSON.stringify(route),
          ...parameters,
        });
        await page.goto(`${previewUrl}app.html?${query}`, {
          waitUntil: 'networkidle',
        });
        // The network is also idle while the bundle is being evaluated.
        await page.getByRole('button').first().waitFor();
      },
      pressControl: (name, role = 'button') =>
        page.getByRole(role, { name }).last().click(),
      scrollToText: text =>
        page
          .getByText(text, { exact: true })
          .filter({ visible: true })
          .first()
          .evaluate(element => element.scrollIntoView()),
    });
  } catch (error) {
    await captureScreen('failure');
    throw error;
  } finally {
    await page.close();
  }
}
