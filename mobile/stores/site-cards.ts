import type { SiteCard } from '@forestry/core/emergency/site-card';
import { create } from 'zustand';

interface SiteCards {
  cards: SiteCard[];
  timerProjectId?: string;
}

/** Held ready so that Emergency waits for no query. Cards name people, so they end with the session. */
export const useSiteCards = create<SiteCards>(() => ({ cards: [] }));
