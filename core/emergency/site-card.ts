import { nearestFirst, type Point } from '../places/distance';
import { CARD_FIELDS, type CardField, type Site } from '../projects/site';

export type SiteCard = Pick<Site, 'id' | 'projectId' | 'name' | 'lat' | 'lon' | CardField>;

/** A site is one point, and a crew works some way around it. */
const AT_SITE_M = 500;

export const filledCardFields = (site: Pick<Site, CardField>): CardField[] =>
  CARD_FIELDS.filter((field) => site[field]?.trim());

/**
 * The card of the site where someone stands, or else the nearest of their timer's project.
 * With no position there is no telling which of that project's sites is meant, so all its cards are given.
 */
export function chooseCards(
  cards: readonly SiteCard[],
  position: Point | undefined,
  timerProjectId: string | undefined,
): { reason: 'here' | 'timer'; cards: SiteCard[] } {
  const isOfTimer = (card: SiteCard): boolean => card.projectId === timerProjectId;
  if (!position) return { reason: 'timer', cards: cards.filter(isOfTimer) };
  const byDistance = nearestFirst(cards, [position]);
  const [nearest] = byDistance;
  if (nearest && nearest.distanceM <= AT_SITE_M) return { reason: 'here', cards: [nearest] };
  return { reason: 'timer', cards: byDistance.filter(isOfTimer).slice(0, 1) };
}
