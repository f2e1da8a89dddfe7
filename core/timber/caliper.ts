export const MIN_READING_CM = 5;
export const MAX_READING_CM = 150;
const REPEAT_MS = 1000;
/** NMEA's limit for a sentence. A device that never ends a line cannot fill the memory. */
const MAX_LINE_LENGTH = 82;
const DIAMETER = /\$(PHGF,DIA,M,(\d+(?:\.\d+)?),?)\*([0-9A-Fa-f]{2})$/;

export interface Reading {
  diameterCm: number;
  inRange: boolean;
}

const checksumOf = (body: string): number => [...body].reduce((sum, letter) => sum ^ letter.charCodeAt(0), 0);

/** The diameter in a Haglöf sentence, which gives millimetres. Any other line, or a damaged one, has none. */
export function diameterIn(line: string): number | undefined {
  const [, body, millimetres, checksum] = DIAMETER.exec(line) ?? [];
  return body && checksumOf(body) === parseInt(checksum!, 16) ? Number(millimetres) / 10 : undefined;
}

/** Turns the pieces of text that one connection delivers into readings, without the repeats. */
export class CaliperStream {
  private unfinished = '';
  private last?: { diameterCm: number; at: number };

  take(piece: string, now: number): Reading[] {
    const lines = (this.unfinished + piece).split(/[\r\n]/);
    this.unfinished = lines.pop()!.slice(-MAX_LINE_LENGTH);
    const readings: Reading[] = [];
    for (const line of lines) {
      const diameterCm = diameterIn(line);
      if (diameterCm === undefined) continue;
      // A repeat starts the second again, so a button that is held down gives one reading.
      const repeated = this.last?.diameterCm === diameterCm && now - this.last.at <= REPEAT_MS;
      this.last = { diameterCm, at: now };
      if (!repeated)
        readings.push({ diameterCm, inRange: diameterCm >= MIN_READING_CM && diameterCm <= MAX_READING_CM });
    }
    return readings;
  }
}
