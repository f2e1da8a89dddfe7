import { act, waitFor } from '@testing-library/react-native';
import { awakeTags } from 'expo-keep-awake';
import { openApp, PATIENT } from '@/testing/open-app';

const holds = (count) => waitFor(() => expect(awakeTags.size).toBe(count), PATIENT);

test('the screen stays on for the first download, but not with no signal', async () => {
  const { engine } = await openApp();
  await act(() => engine.sync.stop());
  await holds(0);
  act(() => engine.status.set({ connection: 'online', download: { done: 1, essentialsPending: false } }));
  await holds(1);
  act(() => engine.status.set({ connection: 'offline' }));
  await holds(0);
});

test('the screen stays on until a large file is sent', async () => {
  const { engine } = await openApp();
  await act(async () => {
    await engine.sync.stop();
    const fileKey = await engine.files.add(new Uint8Array(6_000_000));
    await engine.create('document', { title: 'Plan', fileKey, mime: 'application/pdf' });
    engine.status.set({ connection: 'online' });
  });
  await holds(1);
  await act(() => engine.sync.syncOnce());
  await holds(0);
});
