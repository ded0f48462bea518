import type { Database } from '../db/database';
import type { Services } from '../services/services';
import type { SyncProgress } from './sync-status';

export type RunContext = Pick<
  Services,
  'clock' | 'secureStorage' | 'syncStore'
> & {
  database: Database;
  /** Checked between requests. An aborted step returns without a problem, and the next run continues it. */
  signal: AbortSignal;
  reportProgress(progress: SyncProgress): void;
};
