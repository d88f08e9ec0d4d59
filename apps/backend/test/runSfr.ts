import { runCli } from '../src/cli/runCli';
import type { Environment } from '../src/settings';

/** Runs `sfr` in this process. */
export const runSfr = async (environment: Environment, args: string[], now?: () => Date) => {
  const written = { stdout: '', stderr: '' };
  const exitCode = await runCli(args, {
    environment,
    now,
    writeOut: (text) => (written.stdout += text),
    writeError: (text) => (written.stderr += text),
  });
  const json = args.includes('--json') && written.stdout ? JSON.parse(written.stdout) : undefined;
  return { exitCode, ...written, json };
};
