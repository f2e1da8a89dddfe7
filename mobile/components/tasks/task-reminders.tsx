import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { attempt } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-text';
import { reminders } from '@/lib/reminders/reminders';
import { useEngine, useTimeZone } from '@/stores/session';
import { refreshReminders } from './refresh-reminders';

const refresh = (): void => void attempt(refreshReminders);

/** Keeps the reminders right for as long as someone is signed in, and opens the task or the timer of one that is tapped. */
export function TaskReminders(): null {
  const engine = useEngine();
  const navigation = useNavigation();
  const language = useLanguage();
  const timeZone = useTimeZone();

  useEffect(refresh, [language, timeZone]);
  useEffect(() => {
    const unsubscribe = engine.subscribe((topics) => {
      if (topics.has('task') || topics.has('timeEntry')) refresh();
    });
    // Those that have rung make room for later ones, and permission may have been given in the settings.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => {
      unsubscribe();
      foreground.remove();
      refresh();
    };
  }, [engine]);
  useEffect(
    () =>
      reminders?.onOpen(
        (id) => (id ? navigation.navigate('Task', { id }) : navigation.navigate('Tasks')),
        () => navigation.navigate('Tabs', { screen: 'Time' }),
      ),
    [navigation],
  );
  return null;
}
