import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/lib/services/database';

export function openDeviceDatabase(): Database {
  // Android can remount the app in a live process. The cached connection would still hold the
  // previous mount's temporary tables.
  const connection = openDatabaseSync('tightset.db', { useNewConnection: true });
  return {
    execute: (script) => connection.execSync(script),
    run: (sql, parameters = []) => void connection.runSync(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    close: () => connection.closeSync(),
  };
}
