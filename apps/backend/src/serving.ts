import type { Backend } from './backend';
import type { Log } from './log';
import type { Jobs } from './services/jobs/createJobs';
import type { Settings } from './settings';
import type { Workers } from './workers/createWorkers';

/** What the HTTP side works with. */
export interface Serving {
  backend: Backend;
  settings: Settings;
  log: Log;
  jobs: Jobs;
  workers: Workers;
  /** Holds the built `phone` and `desk` folders. */
  webFolder: string;
}
