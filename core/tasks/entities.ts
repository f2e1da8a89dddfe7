import type { Entity } from '../records/entity';
import { task } from './task';

export const taskEntities: readonly Entity[] = [task];
