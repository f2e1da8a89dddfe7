import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { openApp, PATIENT } from '@/testing/open-app';

test('two sheets close at once, or one by one with Back, and none is a Modal', async () => {
  const backs = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backs.push(listener);
    return { remove: () => backs.splice(backs.indexOf(listener), 1) };
  });
  const { go } = await openApp();
  await go('ProjectForm');
  const press = async (label) => fireEvent.press(await screen.findByLabelText(label, {}, PATIENT));
  await press(/^Customer: /);
  await press('New address');
  expect(screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)).toEqual([]);
  await act(async () => backs.at(-1)());
  expect(screen.queryByLabelText('Save')).toBeNull();

  await press('New address');
  fireEvent.changeText(await screen.findByLabelText('Name', {}, PATIENT), 'Sägerei');
  await press('Save');
  await screen.findByLabelText('Customer: Sägerei', {}, PATIENT);
  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
});
