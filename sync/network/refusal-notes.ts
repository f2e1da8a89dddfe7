import type { Device } from '../device';
import { readProgress } from '../local/kept';
import { Writer } from '../local/writer';

const GIVEN_UP = `SELECT n.id FROM records_refusedWork n WHERE n.deleted = 0 AND n.body ->> '$.deviceId' = ?
  AND NOT EXISTS (SELECT 1 FROM outbox o WHERE o.entity = n.body ->> '$.entity' AND o.record_id = n.body ->> '$.recordId')
  AND NOT EXISTS (SELECT 1 FROM outbox o WHERE o.entity = 'refusedWork' AND o.record_id = n.id)`;

/** Managers were told that hours wait on this device. Once they no longer do, it takes that back. */
export async function withdrawRefusalNotes(device: Device): Promise<void> {
  const { deviceId } = (await readProgress(device.database))!;
  const notes = await device.database.all<{ id: string }>(GIVEN_UP, [deviceId]);
  if (notes.length === 0) return;
  await Writer.run(device, async (writer) => {
    for (const { id } of notes) await writer.remove('refusedWork', id, { regardless: true });
  });
}
