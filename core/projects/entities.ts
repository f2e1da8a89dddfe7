import type { Entity } from '../records/entity';
import { project } from './project';
import { projectTotal } from './project-total';
import { site } from './site';

export const projectEntities: readonly Entity[] = [project, projectTotal, site];
