import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, PATIENT } from '@/testing/open-app';

test('a stem recorded offline is sent when the signal is back', async () => {
  const { api, engine, go } = await openApp();
  const list = await act(async () => {
    const project = await engine.create('project', { name: 'Bäregg' });
    await engine.keep('last:species', 'Spruce');
    return engine.create('woodList', { name: 'Los 1', projectId: project.id });
  });
  api.switches.offline = true;
  await go('WoodList', { id: list.id });
  fireEvent.press(await screen.findByLabelText('Add stem', {}, PATIENT));
  fireEvent.changeText(await screen.findByLabelText('Length (m)', {}, PATIENT), '4,5');
  fireEvent.changeText(screen.getByLabelText('Diameter 1'), '32');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('Pending', {}, PATIENT);

  api.switches.offline = false;
  engine.sync.nudge();
  await waitFor(
    async () => expect(await engine.list('stem')).toMatchObject([{ volumeM3: 0.36, syncState: 'synced' }]),
    PATIENT,
  );
});
