import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../../tools/directories';
import { runExpo } from '../../tools/run-expo';

export const DEV_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const WEB_OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');

export async function exportWebBuild(projectDirectory: string, outputDirectory: string) {
  await runExpo(projectDirectory, ['export', '--platform', 'web', '--output-dir', outputDirectory]);
}

/** Serves a web build. `apiPort` is injected into the page, so one build works with any API. */
export async function serveWebBuild(directory: string, appPort: number, apiPort: number) {
  const template = await readFile(path.join(directory, 'index.html'), 'utf8');
  const page = template.replace('</head>', `<script>PLINTH_API_PORT=${apiPort}</script></head>`);
  const serveAsset = sirv(directory, { extensions: [], etag: true });
  const server = createServer((request, response) =>
    serveAsset(request, response, () => {
      response.setHeader('content-type', 'text/html').end(page);
    }),
  );
  await once(server.listen(appPort), 'listening');
  return server;
}
