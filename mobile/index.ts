import '@/lib/host/polyfills';
import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { refreshReminders } from '@/components/tasks/refresh-reminders';
import { defineBackgroundSync } from '@/lib/sync/background-sync';
import { syncInBackground } from '@/stores/session-actions';

defineBackgroundSync(() => syncInBackground().finally(refreshReminders));
registerRootComponent(Root);
