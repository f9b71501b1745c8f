import type { Migration } from './runMigrations';

/** In order of version. Never edit or remove one that has been released. See docs/upgrades.md. */
export const migrations: Migration[] = [];
