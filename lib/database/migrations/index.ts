import { VERSION_1 } from './version1';

/** The script at index n upgrades `user_version` n to n + 1. A released script is never edited. */
export const MIGRATIONS: readonly string[] = [VERSION_1];
