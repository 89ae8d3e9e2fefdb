const path = require('node:path');
const dotenv = require('dotenv');

/** The only environment variables that are compiled into the app. */
const PHONE_VARIABLE_NAMES = [
  'SUMBI_API_URL',
  'SUMBI_GOOGLE_MAPS_API_KEY',
  'SUMBI_SENTRY_DSN',
];

/** Adds phone.env to `process.env` and returns the phone variables. Metro and Gradle call it. */
function loadPhoneEnv() {
  dotenv.config({ path: path.join(__dirname, 'phone.env'), quiet: true });
  return Object.fromEntries(
    PHONE_VARIABLE_NAMES.map(name => [name, process.env[name] ?? '']),
  );
}

function validateReleaseEnv({ SUMBI_API_URL: apiUrl }) {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires an https:// URL in SUMBI_API_URL, but its value is "${apiUrl}". Set it in phone.env or in the environment.`,
    );
  }
}

module.exports = { PHONE_VARIABLE_NAMES, loadPhoneEnv, validateReleaseEnv };
