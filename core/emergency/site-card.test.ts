import { expect, test } from 'vitest';
import { chooseCards, filledCardFields } from './site-card';

const card = (id, projectId, lat) => ({ id, projectId, name: id, lat, lon: 7.8 });
const CARDS = [card('north', 'a', 46.95), card('south', 'a', 46.9), card('other', 'b', 46.8)];
const chosen = (lat, projectId) => {
  const { reason, cards } = chooseCards(CARDS, lat && { lat, lon: 7.8 }, projectId);
  return [reason, ...cards.map(({ id }) => id)];
};

test('the site where I stand comes before my timer’s project', () => {
  expect(chosen(46.804, 'a')).toEqual(['here', 'other']);
  expect(chosen(46.806, 'a')).toEqual(['timer', 'south']);
  expect(chosen(46.806, undefined)).toEqual(['timer']);
});

test('with no position, each card of the timer’s project is shown', () => {
  expect(chosen(undefined, 'a')).toEqual(['timer', 'north', 'south']);
});

test('a blank field is no part of a card', () => {
  expect(filledCardFields({ wayIn: ' ', hazards: 'Cable', signal: null })).toEqual(['hazards']);
});
