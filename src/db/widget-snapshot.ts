import {
  buildWidgetSnapshot,
  type WidgetSnapshot,
  type WidgetSnapshotOptions,
} from '../lib/widget-snapshot';
import type { Database } from './database';

export function readWidgetSnapshot(
  database: Database,
  options: WidgetSnapshotOptions,
): Promise<WidgetSnapshot> {
  return database.read(async (session) =>
    buildWidgetSnapshot(await session.listLedgers(), options),
  );
}
