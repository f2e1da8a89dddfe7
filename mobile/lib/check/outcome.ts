/** How the trial of one part of the device ended. */
export interface Outcome {
  /** `denied`: it is not allowed, or switched off. `absent`: this device has no such part. */
  state: 'passed' | 'failed' | 'denied' | 'absent';
  /** A figure or an error's message. Never a position, or anything of a record. */
  detail?: string;
}
