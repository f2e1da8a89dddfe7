import { defineEntity, uses } from '../records/entity';
import { id } from '../records/fields';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';

const fields = { projectId: id, costCentreId: id };

export type QrCode = RecordWith<typeof fields, { payload: string }>;
declare module '../records/types' {
  interface Records {
    qrCode: QrCode;
  }
}

export const qrCode = defineEntity('qrCode', {
  fields,
  refs: { projectId: uses('project'), costCentreId: uses('costCentre') },
  derive({ after }) {
    after.payload = JSON.stringify({ t: 'fc-time', p: after.projectId, c: after.costCentreId });
  },
  permit: managersOnly,
});
