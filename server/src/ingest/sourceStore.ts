import type { QueryExecutor } from '../db/database.js';
import { sources, type StoredSource } from '../db/schema/sources.js';
import type { StateCode } from '../states/states.js';

/** Serializes all writers of a state's incidents until `transaction` ends. */
export async function lockSource(
  transaction: QueryExecutor,
  stateCode: StateCode,
): Promise<StoredSource> {
  const [source] = await transaction
    .insert(sources)
    .values({ stateCode })
    .onConflictDoUpdate({ target: sources.stateCode, set: { stateCode } })
    .returning();
  if (!source) throw new Error(`The upsert of source ${stateCode} returned no row`);
  return source;
}

export async function updateSource(
  executor: QueryExecutor,
  stateCode: StateCode,
  values: Partial<StoredSource>,
): Promise<void> {
  await executor
    .insert(sources)
    .values({ stateCode, ...values })
    .onConflictDoUpdate({ target: sources.stateCode, set: values });
}
