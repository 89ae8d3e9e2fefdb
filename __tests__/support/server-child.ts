// The child process of server-process.ts.
import { invoke } from 'es-toolkit/compat';
import { startTestServer } from './test-server';

startTestServer().then(server => {
  process.on('message', async ({ id, methodPath, args }) => {
    try {
      process.send({ id, result: await invoke(server, methodPath, ...args) });
    } catch (error) {
      process.send({ id, errorMessage: error.message });
    }
  });
  process.on('disconnect', () => server.close().then(() => process.exit()));
  process.send({ url: server.url });
});
