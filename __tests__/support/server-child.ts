// The child process of server-process.ts.
import { invoke } from 'es-toolkit/compat';
import { createChatCompletionsScorer } from '../../server/src/scoring/chat-completions';
import { createOpenMeteoProvider } from '../../server/src/weather/open-meteo';
import { startTestServer } from './test-server';

const config = JSON.parse(process.argv[2]);

startTestServer({
  weatherProvider: config.WEATHER_API_URL && createOpenMeteoProvider(config),
  scorer: createChatCompletionsScorer(config),
}).then(server => {
  process.on('message', async ({ id, methodPath, args }) => {
    try {
      process.send({ id, result: await invoke(server, methodPath, args) });
    } catch (error) {
      process.send({ id, errorMessage: error.message });
    }
  });
  process.on('disconnect', () => server.close().then(() => process.exit()));
  process.send({ url: server.url });
});
