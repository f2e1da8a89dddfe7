import type { Kinds } from '@/components/records/kind';
import { common } from '@/locales/common';
import { addresses } from '@/locales/addresses';

export const addressKinds: Kinds = {
  address: { label: addresses.address, fields: { name: common.name, projectId: common.project } },
};
