/** Stops a transfer between two pieces, as on leaving Wi-Fi. It goes on from there later. */
export class Paused extends Error {}
