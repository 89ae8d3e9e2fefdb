import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';

// The path holds for src/ and for the bundle in dist/.
const ENV_FILE = fileURLToPath(new URL('../../.env', import.meta.url));

/** Runs the entry point of a command with `.env` loaded. On failure, prints the message and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  dotenv.config({ path: ENV_FILE, quiet: true });
  main().catch((error: Error) => {
    // A refused connection is an AggregateError with an empty message.
    console.error(error.message || error);
    process.exit(1);
  });
}
