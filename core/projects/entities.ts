import type { Entity } from '../records/entity';
import { emergencyNumber } from './emergency-number';
import { project } from './project';
import { projectTotal } from './project-total';
import { rescuePoint } from './rescue-point';
import { site } from './site';

export const projectEntities: readonly Entity[] = [project, projectTotal, site, rescuePoint, emergencyNumber];
