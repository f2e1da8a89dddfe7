import type { Entity } from '../records/entity';
import { resource } from './resource';
import { usage } from './usage';

export const usageEntities: readonly Entity[] = [resource, usage];
