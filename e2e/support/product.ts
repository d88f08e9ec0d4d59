import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DIST = path.resolve(__dirname, '../..', process.env.SFR_DIST ?? 'dist');

export type Product = Awaited<ReturnType<typeof startProduct>>;

/** The built `sfr demo` or an empty `sfr serve`, on a free port and a data folder of its own. */
export const startProduct = async (command: 'demo' | 'serve' = 'demo', dist = DIST) => {
  const program = path.join(dist, 'sfr.cjs');
  const folder = mkdtempSync(path.join(tmpdir(), 'sfr-e2e-'));
  const data = path.join(folder, 'data');
  const { DATABASE_URL, ...inherited } = process.env;
  const env = { ...inherited, SFR_DATA: data, SFR_BACKUPS: '0' };

  const server = spawn(process.execPath, [program, command, '--port', '0'], {
    env,
  });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const listen = (chunk: Buffer) => {
      output += chunk;
      const address = /http:\/\/[\w.]+:\d+/.exec(output);
      if (address) resolve(address[0]);
    };
    server.stdout.on('data', listen);
    server.stderr.on('data', listen);
    server.on('exit', () => reject(new Error(`sfr ${command} stopped:\n${output}`)));
  });

  /** Runs a command on the same data, whatever its exit status. */
  const trySfr = (...args: string[]) =>
    spawnSync(process.execPath, [program, ...args], { env, cwd: folder, encoding: 'utf8', maxBuffer: 1 << 28 });

  /** Runs a command with `--json` and returns what it printed. */
  const sfr = (...args: string[]) => {
    const { status, stdout, stderr } = trySfr(...args, '--json');
    if (status !== 0) throw new Error(`sfr ${args.join(' ')} exited ${status}: ${stderr}`);
    return JSON.parse(stdout);
  };

  const stop = async () => {
    if (server.exitCode === null && server.kill()) await once(server, 'exit');
    rmSync(folder, { recursive: true, force: true });
  };

  return { url, folder, sfr, trySfr, stop, output: () => output };
};
