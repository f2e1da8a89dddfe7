const [TAB, LINE_FEED, RETURN, SPACE] = [0x09, 0x0a, 0x0d, 0x20];

/** Whether this is a UTF-8 character's second, third or fourth byte. */
const continues = (byte = 0): boolean => byte >= 0x80 && byte < 0xc0;

/**
 * A vCard or iCalendar file may fold a line between the bytes of one letter (RFC 6350, 3.2), which no decoder can
 * read. This moves each such fold behind its letter, so every line keeps its number. Without one, it returns `bytes`.
 */
export function withWholeLetters(bytes: Uint8Array): Uint8Array {
  let mended = bytes;
  for (let feed = bytes.indexOf(LINE_FEED); feed >= 0; feed = bytes.indexOf(LINE_FEED, feed + 1)) {
    if (bytes[feed + 1] !== SPACE && bytes[feed + 1] !== TAB) continue;
    const rest = feed + 2;
    let end = rest;
    while (continues(bytes[end])) end++;
    if (end === rest) continue;
    let fold = feed;
    while (bytes[fold - 1] === RETURN) fold--;
    if (mended === bytes) mended = Uint8Array.from(bytes);
    mended.set(bytes.subarray(rest, end), fold);
    mended.set(bytes.subarray(fold, rest), fold + end - rest);
  }
  return mended;
}
