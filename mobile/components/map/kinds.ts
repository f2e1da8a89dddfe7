import type { Kinds } from '@/components/records/kind';

export const mapKinds: Kinds = {};
