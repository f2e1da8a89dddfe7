import { TextInput } from 'react-native';
import { revealFocusedField } from './keyboard';

const box = (top, height) => ({ measureInWindow: (report) => report(0, top, 360, height) });

/** Where a view from 100 to 400, scrolled by 50, scrolls to. */
function scrollsFor(field) {
  TextInput.State = { currentlyFocusedInput: () => field };
  const scrollTo = jest.fn();
  revealFocusedField({ getNativeScrollRef: () => box(100, 300), scrollTo }, 50);
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

test('a field behind the footer comes into view with its hint, and one in view stays', () => {
  expect(scrollsFor(box(420, 48))).toEqual([150]);
  expect(scrollsFor(box(200, 48))).toEqual([]);
});

test('a field that is taller than the view keeps its top in it', () => {
  expect(scrollsFor(box(300, 500))).toEqual([250]);
});
