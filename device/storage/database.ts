import {openDatabaseAsync} from 'expo-sqlite';

import type {SqlConnection, SqlValue} from '@/services/capabilities/storage';

export async function openDatabase(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, {
    // Otherwise closing also finalizes FTS5's own statements, which FTS5 then
    // frees a second time.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    execute: script => database.execAsync(script),
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            parameters,
          );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
