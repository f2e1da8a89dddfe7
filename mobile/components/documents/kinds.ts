import type { Kinds } from '@/components/records/kind';
import { common } from '@/locales/common';
import { documents } from '@/locales/documents';

export const documentKinds: Kinds = {
  document: { label: documents.document, fields: { title: common.name, projectId: common.project } },
};
