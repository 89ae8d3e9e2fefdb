import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser at `CHROMIUM_PATH`, or the first one on PATH. */
export async function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(
        ', ',
      )} is on PATH: install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
  });
}
