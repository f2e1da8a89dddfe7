import type { Entity } from '../records/entity';
import { address } from './address';
import { addressFavourite } from './favourite';

export const addressEntities: readonly Entity[] = [address, addressFavourite];
