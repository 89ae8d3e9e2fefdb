import type { ServerResponse } from 'node:http';
import { startFakeServer } from './fake-server';

function sendContent(
  response: ServerResponse,
  content: string | null,
  finishReason = 'stop',
) {
  const choice = { finish_reason: finishReason, message: { content } };
  response.end(JSON.stringify({ choices: [choice] }));
}

/** Starts a server that implements the chat-completions API. It responds with 503 until an answer is set. */
export async function startFakeScorerServer() {
  const server = await startFakeServer(response =>
    response.writeHead(503).end('{"error":{"message":"Loading model"}}'),
  );

  function setContent(content: string | null, finishReason?: string) {
    server.setHandler(response => sendContent(response, content, finishReason));
  }

  return {
    ...server,
    environment: { SCORER_URL: server.url },
    sendContent,
    setContent,
    setAnswer: (score: number, reason: string) =>
      setContent(JSON.stringify({ score, reason })),
  };
}
