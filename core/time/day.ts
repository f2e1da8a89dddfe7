import type { Absence } from './absence';

export const ABSENCE_KINDS = ['holiday', 'training', 'other', 'inLieu', 'sick'] as const;
/** An absence's type, with time off in lieu set apart from the other `other`s. */
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];
export type AbsenceFacts = Pick<Absence, 'type' | 'from' | 'to' | 'halfDay' | 'inLieu'>;

export const absenceKindOf = ({ type, inLieu }: Pick<Absence, 'type' | 'inLieu'>): AbsenceKind =>
  inLieu ? 'inLieu' : type;

/** Minutes are exact, so they may have a fraction. They are rounded only where they are shown. */
export interface DayFigures {
  targetMinutes: number;
  workedMinutes: number;
  /** The part of the target that absences meet. */
  absentMinutes: number;
  /** Worked plus absent, less the target. */
  differenceMinutes: number;
  /** The days that each kind of absence takes. */
  absences: Partial<Record<AbsenceKind, number>>;
}

interface DayFacts {
  /** The target of a whole working day. */
  fullMinutes: number;
  /** 1 on a working day, 0.5 on half a public holiday, and 0 on a day off. */
  workingShare: number;
  workedMinutes: number;
  absences: readonly AbsenceFacts[];
}

export function figuresOfDay({ fullMinutes, workingShare, workedMinutes, absences }: DayFacts): DayFigures {
  const targetMinutes = fullMinutes * workingShare;
  const taken: DayFigures['absences'] = {};
  let shareLeft = targetMinutes > 0 ? workingShare : 0;
  let absentMinutes = 0;
  // Sickness comes last, since it only fills what is left of the target.
  for (const kind of absences.length > 0 ? ABSENCE_KINDS : []) {
    const booked = absences.filter((absence) => absenceKindOf(absence) === kind);
    const share = Math.min(
      shareLeft,
      booked.reduce((sum, { halfDay }) => sum + (halfDay ? 0.5 : 1), 0),
    );
    if (share === 0) continue;
    shareLeft -= share;
    taken[kind] = share;
    const room = kind === 'sick' ? Math.max(0, targetMinutes - workedMinutes - absentMinutes) : Infinity;
    if (kind !== 'inLieu') absentMinutes += Math.min(share * fullMinutes, room);
  }
  const differenceMinutes = workedMinutes + absentMinutes - targetMinutes;
  return { targetMinutes, workedMinutes, absentMinutes, differenceMinutes, absences: taken };
}
