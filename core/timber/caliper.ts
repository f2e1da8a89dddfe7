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
  /** The line that each of the device's channels has begun. */
  private readonly unfinished = new Map<string, string>();
  private last?: { diameterCm: number; at: number };

  /** `onUnread` gets each line that holds no diameter. */
  constructor(private readonly onUnread?: (line: string) => void) {}

  take(piece: string, now: number, channel = ''): Reading[] {
    const lines = ((this.unfinished.get(channel) ?? '') + piece).split(/[\r\n]/);
    const begun = lines.pop() ?? '';
    if (begun.length > MAX_LINE_LENGTH) this.onUnread?.(begun.slice(-MAX_LINE_LENGTH));
    this.unfinished.set(channel, begun.slice(-MAX_LINE_LENGTH));
    const readings: Reading[] = [];
    for (const line of lines) {
      const diameterCm = diameterIn(line);
      if (diameterCm === undefined) {
        if (line) this.onUnread?.(line.slice(-MAX_LINE_LENGTH));
        continue;
      }
      // A repeat starts the second again, so a button that is held down gives one reading.
      const repeated = this.last?.diameterCm === diameterCm && now - this.last.at <= REPEAT_MS;
      this.last = { diameterCm, at: now };
      if (!repeated)
        readings.push({ diameterCm, inRange: diameterCm >= MIN_READING_CM && diameterCm <= MAX_READING_CM });
    }
    return readings;
  }
}
