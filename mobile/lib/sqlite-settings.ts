export { WAL_SETTINGS as JOURNAL_SETTINGS } from '@forestry/sync/local/database';
