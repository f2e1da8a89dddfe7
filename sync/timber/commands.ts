import type { LogStack } from '@forestry/core/timber/log-stack';
import type { Writer } from '../local/writer';

/** After a stack has moved to another list. The server does the same for stems that this device does not have. */
export async function takeStemsAlong(writer: Writer, { id, woodListId }: LogStack): Promise<void> {
  const left = await writer.read.pluck('stem', ['id'], { where: { stackId: id, woodListId: { not: woodListId } } });
  for (const stem of left) await writer.update('stem', stem.id, { woodListId });
}
