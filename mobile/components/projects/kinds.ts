import type { Kinds } from '@/components/records/kind';
import { common } from '@/locales/common';
import { projects } from '@/locales/projects';

const { startDate, endDate, outputTarget, outputUnit, budget, m3, h, piece, active, closed } = projects;

export const projectKinds: Kinds = {
  project: {
    label: common.project,
    fields: { name: common.name, startDate, endDate, outputTarget, outputUnit, budget, status: common.status },
    values: { m3, h, piece, active, closed },
    edit: (navigation, { id }) => navigation.navigate('ProjectForm', { id }),
  },
};
