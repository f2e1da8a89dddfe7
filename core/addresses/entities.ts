import type { Entity } from '../records/entity';
import { address } from './address';

export const addressEntities: readonly Entity[] = [address];
