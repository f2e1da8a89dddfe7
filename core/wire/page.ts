import { z } from 'zod';

const pageHead = z.object({
  next: z.string(),
  more: z.boolean(),
  serverTime: z.string(),
  /** With this page, the reader has everything up to this version. */
  upTo: z.number(),
  /** How many records this page holds. */
  count: z.number(),
  /** On the first page of a download: how many records the whole of it holds at most. */
  total: z.number().optional(),
  /** True while records that Today and Emergency need are still to come. */
  essentialsPending: z.boolean().optional(),
  /** When the server last found that it lacks files. `GET /media/missing` lists them. */
  filesMissingAt: z.number().optional(),
});
export type PageHead = z.infer<typeof pageHead>;

export interface Page extends PageHead {
  /** For each entity, its records as the text of a JSON array. */
  lists: [entity: string, json: string][];
}

/**
 * A page is plain JSON with each entity's list on a line of its own,
 * so that neither the server nor a device has to parse the records to pass them on.
 */
export function encodePage(head: PageHead, bodies: ReadonlyMap<string, readonly string[]>): string {
  const lines = [...bodies].map(([entity, list], index) => `${index ? ',' : ''}"${entity}":[${list.join(',')}]\n`);
  return `${JSON.stringify(head).slice(0, -1)},"records":{\n${lines.join('')}}}`;
}

/** Throws unless the text is a whole page. */
export function decodePage(text: string): Page {
  const lines = text.split('\n');
  if (lines.pop() !== '}}') throw new SyntaxError('The page is cut short');
  const head = pageHead.parse(JSON.parse(`${lines.shift()}}}`));
  const lists = lines.map((line): [string, string] => {
    const colon = line.indexOf('":[');
    return [line.slice(line.indexOf('"') + 1, colon), line.slice(colon + 2)];
  });
  return { ...head, lists };
}
