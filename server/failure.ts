/** A refusal with a known cause. HTTP answers with its status and code; the command line prints its message. */
export class Failure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: object,
  ) {
    super(message);
  }
}
