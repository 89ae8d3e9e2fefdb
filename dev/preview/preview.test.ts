import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../chromium';
import { createTemporaryDatabase } from '../database';
import { startDevServer } from '../server';
import { servePreviewSource } from './serve';

/** Vite bundles the dependencies during the first page load. */
const TIMEOUT_MS = 240_000;

/** Opens the preview as `npm run dev` serves it. The cleanup callbacks run in reverse order. */
async function openPreview() {
  const { pool, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const api = await startDevServer({ pool, host: '127.0.0.1', port: 0 });
  onTestFinished(api.close);
  const preview = await servePreviewSource(api.url);
  onTestFinished(preview.close);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  const page = await browser.newPage({
    locale: 'en-US',
    viewport: { width: 1280, height: 900 },
  });
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  page.setDefaultTimeout(TIMEOUT_MS / 2);
  await page.goto(preview.url);
  return { app: page.frameLocator('iframe'), pageErrors };
}

test(
  'a guest opens a spot from the map and reads its conditions',
  { timeout: TIMEOUT_MS },
  async () => {
    const { app, pageErrors } = await openPreview();

    await app.getByRole('searchbox').fill('thistlegorm');
    await app.getByRole('button', { name: /^SS Thistlegorm, Score/ }).click();

    await app.getByRole('heading', { name: 'SS Thistlegorm' }).waitFor();
    await app.getByText('Sunrise').waitFor();
    const pageText = await app.locator('body').innerText();
    expect(pageText).toMatch(/Water\s+\d+ °C/);
    expect(pageText).toContain('7-day forecast');
    expect(pageErrors).toEqual([]);
  },
);
