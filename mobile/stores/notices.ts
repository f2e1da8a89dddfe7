import type { RecordRef } from '@forestry/core/records/types';
import { create } from 'zustand';

export interface Notice {
  text: string;
  undo?(): Promise<unknown>;
}

interface Overlays {
  notice?: Notice;
  /** The record whose flags are on show. */
  flagged?: RecordRef;
}

export const useOverlays = create<Overlays>(() => ({}));

/** Shows a line at the foot of the screen, with Undo if there is one. */
export const notify = (text: string, undo?: Notice['undo']): void => useOverlays.setState({ notice: { text, undo } });

export const showFlags = (flagged: RecordRef | undefined): void => useOverlays.setState({ flagged });
