import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { CONTENT_OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../../../tools/directories';

export const DIST_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/dist');

export async function buildProductionServer() {
  await execa('npm', ['run', 'build', '-w', 'server'], { cwd: ROOT_DIRECTORY });
}

/** Runs `dist/<fileName>` with exactly the variables in `env`. A failure does not reject. */
export function runBuiltFile(
  fileName: string,
  env: Record<string, string>,
  commandArguments: string[] = [],
) {
  const filePath = path.join(DIST_DIRECTORY, fileName);
  return execa(process.execPath, [filePath, ...commandArguments], {
    env,
    extendEnv: false,
    reject: false,
    forceKillAfterDelay: 30_000,
  });
}

/** Starts the built server as a child process on a free loopback port. */
export async function startBuiltServer(databaseUrl: string, smtpUrl: string, settings = {}) {
  const subprocess = runBuiltFile('main.js', {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@plinth.example',
    CONTENT_DIRECTORY: CONTENT_OUTPUT_DIRECTORY,
    HOST: '127.0.0.1',
    PORT: '0',
    ...settings,
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(subprocess.stdout).on('line', (line) => {
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
    void subprocess.then(({ stderr }) =>
      reject(new Error(`The server exited before listening: ${stderr}`)),
    );
  });

  async function sendRequest(method: string, requestPath: string, payload?: object, token = '') {
    const response = await fetch(url + requestPath, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(payload && { 'content-type': 'application/json' }),
      },
      body: payload && JSON.stringify(payload),
    });
    return {
      status: response.status,
      body: response.status === 204 ? null : await response.json(),
    };
  }

  /** Sends `signal` and returns the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    subprocess.kill(signal);
    return (await subprocess).exitCode;
  }

  return { url, request: sendRequest, stop };
}
