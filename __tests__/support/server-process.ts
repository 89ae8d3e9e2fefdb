import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';

/**
 * Runs the server of test-server.ts for the duration of a Jest file. It is a child
 * process because the React Native environment cannot load its ESM-only packages.
 * `getEnvironment` can return the weather and scorer variables, which select the real adapters.
 */
export function setUpServerProcess({ getEnvironment = () => ({}) } = {}) {
  let child;
  let nextCallId = 0;

  const server = {
    url: undefined,

    /** Calls a method of one of the server's dependencies: `callMethod('clock.advanceTime', 1000)`. */
    async callMethod(methodPath, ...args) {
      const id = nextCallId++;
      child.send({ id, methodPath, args });
      for await (const [reply] of on(child, 'message')) {
        if (reply.id === id) {
          if (reply.errorMessage) {
            throw new Error(reply.errorMessage);
          }
          return reply.result;
        }
      }
    },
  };

  beforeAll(async () => {
    child = fork(
      path.join(__dirname, 'server-child.ts'),
      [JSON.stringify(await getEnvironment())],
      {
        execArgv: ['--import', 'tsx'],
      },
    );
    const [message] = await once(child, 'message');
    server.url = message.url;
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
