import { isBounce } from './bounce';

test('only a second tap at once and on the same spot is a bounce', () => {
  const tap = (at, pageY) => (jest.spyOn(Date, 'now').mockReturnValue(at), isBounce({ nativeEvent: { pageY } }));
  expect([tap(1000, 200), tap(1150, 205), tap(1400, 205), tap(1500, 280)]).toEqual([false, true, false, false]);
});
