import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends `signal` and returns the exit code, which is null after a kill. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point, which `nodeArguments` names, until it is listening. */
export async function startServerProcess(
  nodeArguments: readonly string[],
  environment: { DATABASE_URL: string; SMTP_URL: string; PORT?: string },
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      MAIL_FROM: 'no-reply@example.com',
      CODE_SECRET: 'the code secret of the server process',
      PORT: '0',
      ...environment,
    } as Partial<NodeJS.ProcessEnv> as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  const { url, pid } = await new Promise<{ url: string; pid: number }>((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const address = /"Server listening at (.+?)"/.exec(line)?.[1];
      if (address !== undefined) resolve({ url: address, pid: Number(child.pid) });
    });
  });

  return {
    url,
    pid,
    async stop(signal) {
      if (child.kill(signal)) await once(child, 'exit');
      return child.exitCode;
    },
  };
}
