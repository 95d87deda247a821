import { prepareDatabase } from '@/lib/database/prepareDatabase';
import { runTransaction } from '@/lib/database/transaction';
import type { Database } from '@/lib/services/database';

import { createDemoContent, createLongContent } from './demoContent';
import { generateContent } from './generatedContent';
import { insertContent, type Content } from './insertContent';

function getContent(seed: string): Content {
  if (seed === 'demo') return createDemoContent();
  if (seed === 'long') return createLongContent();
  return generateContent(Number(seed));
}

/** Fills an empty `database`. `seed` is "demo", "long", a joke count, or null for no data. */
export function seedDatabase(database: Database, seed: string | null): void {
  if (seed === null) return;
  prepareDatabase(database);
  runTransaction(database, () => insertContent(database, getContent(seed)));
}
