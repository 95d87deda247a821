import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/lib/services/database';

export function openDeviceDatabase(): Database {
  const connection = openDatabaseSync('tightset.db');
  return {
    execute: (script) => connection.execSync(script),
    run: (sql, parameters = []) => void connection.runSync(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    close: () => connection.closeSync(),
  };
}
