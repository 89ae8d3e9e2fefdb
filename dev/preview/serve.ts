import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createServer, preview } from 'vite';

const configFile = path.join(__dirname, 'vite.config.mjs');

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

function createServerOptions(apiUrl: string) {
  return { host: '127.0.0.1', proxy: { '/v1': apiUrl } };
}

/** Serves the preview from source, with hot reloading. */
export async function servePreviewSource(
  apiUrl: string,
): Promise<PreviewServer> {
  const server = await createServer({
    configFile,
    server: createServerOptions(apiUrl),
  });
  await server.listen();
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}

/** Builds the preview into a temporary directory and serves that, which loads much faster. */
export async function servePreviewBuild(
  apiUrl: string,
): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sumbi-preview-'));
  await build({ configFile, build: { outDir: outputDirectory } });
  const server = await preview({
    configFile,
    build: { outDir: outputDirectory },
    preview: { ...createServerOptions(apiUrl), port: 0 },
  });
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
