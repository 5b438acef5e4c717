import type {SqlConnection} from '@/services/capabilities/storage';

/** SQLite's bindings report damage only in their message text. */
const DAMAGE_PATTERN =
  /file is not a database|disk image is malformed|malformed database schema|fts5: corrupt|vtable constructor failed/i;

export class DamagedDatabaseError extends Error {}

/** Drizzle wraps the error of a failed query. */
export function isDamageError(error: unknown): boolean {
  return (
    error instanceof DamagedDatabaseError ||
    (error instanceof Error && isDamageError(error.cause))
  );
}

/** A call that meets damage runs `onDamage`, and rejects as `isDamageError` expects. */
export function watchForDamage(
  connection: SqlConnection,
  onDamage?: () => void,
): SqlConnection {
  function translateError(cause: unknown): never {
    if (!DAMAGE_PATTERN.test(String(cause))) throw cause;
    onDamage?.();
    throw new DamagedDatabaseError(String(cause), {cause});
  }
  return {
    execute: script => connection.execute(script).catch(translateError),
    query: (...args) => connection.query(...args).catch(translateError),
    close: () => connection.close(),
  };
}
