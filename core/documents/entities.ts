import type { Entity } from '../records/entity';
import { document } from './document';

export const documentEntities: readonly Entity[] = [document];
