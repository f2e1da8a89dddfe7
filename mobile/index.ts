import '@/lib/polyfills';
import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { defineBackgroundSync } from '@/lib/background-sync';
import { syncInBackground } from '@/stores/session-actions';

defineBackgroundSync(syncInBackground);
registerRootComponent(Root);
