import type { Entity } from '../records/entity';
import { assortment } from './assortment';
import { logStack } from './log-stack';
import { species } from './species';
import { stem } from './stem';
import { woodList } from './wood-list';

export const timberEntities: readonly Entity[] = [species, assortment, woodList, logStack, stem];
