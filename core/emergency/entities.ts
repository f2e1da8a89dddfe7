import type { Entity } from '../records/entity';
import { emergencyNumber } from './emergency-number';
import { rescuePoint } from './rescue-point';

export const emergencyEntities: readonly Entity[] = [rescuePoint, emergencyNumber];
