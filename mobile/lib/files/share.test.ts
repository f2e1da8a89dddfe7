import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clearCachedCopies } from './cached-copies';
import { shareFile } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shared(name, pieces = ['x']) {
  await shareFile(name, 'text/csv', pieces);
  return new File(shareAsync.mock.lastCall[0]);
}

test('the pieces are shared as one file, which is gone once the copies are cleared', async () => {
  const file = await shared('Los.csv', ['Bär', Uint8Array.of(59, 49)]);
  expect(await file.text()).toBe('Bär;1');
  await clearCachedCopies();
  expect(file.exists).toBe(false);
});

test.each([
  ['Plan [neu] 1/2.pdf', 'Plan _neu_ 1_2.pdf'],
  [`${'ä'.repeat(300)}.pdf`, `${'ä'.repeat(125)}.pdf`],
])('a title becomes a name that both systems take (%#)', async (title, name) => {
  expect((await shared(title)).name).toBe(name);
});
