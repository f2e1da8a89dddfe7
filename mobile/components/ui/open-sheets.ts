import { useEffect, useState } from 'react';
import { create } from 'zustand';

let opened = 0;
/** Each open sheet's number. A later one lies over an earlier one. */
const useOpenSheets = create<number[]>(() => []);

export const useIsAnySheetOpen = (): boolean => useOpenSheets((sheets) => sheets.length > 0);

const nextNumber = (): number => ++opened;

/** Counts the calling sheet as open, and tells whether another one covers it. */
export function useSheetIsCovered(): boolean {
  const [own] = useState(nextNumber);
  useEffect(() => {
    useOpenSheets.setState((sheets) => [...sheets, own], true);
    return () => useOpenSheets.setState((sheets) => sheets.filter((sheet) => sheet !== own), true);
  }, [own]);
  return useOpenSheets((sheets) => sheets.some((sheet) => sheet > own));
}
