import { defineEntity, partOf } from '../records/entity';
import { fileKey, id, instant } from '../records/fields';
import { sameValue } from '../records/parse';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';

export const MAX_STACK_PHOTOS = 10;

const fields = { ownerId: id, remoteKey: fileKey.nullish(), takenAt: instant.nullish() };

export type Photo = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    photo: Photo;
  }
}

export const photo = defineEntity('photo', {
  fields,
  fixed: ['ownerId'],
  refs: { ownerId: partOf('logStack', 'task', 'document') },
  files: ['remoteKey'],
  lookups: ['ownerId'],
  permit: crewWrites,

  /** The device stops at the limit. The server keeps what two devices add between them, and flags it. */
  check({ op, after }, context) {
    if (op !== 'create' || context.side === 'server' || !context.get('logStack', after.ownerId)) return;
    const photos = context.find('photo', 'ownerId', after.ownerId);
    return photos.length < MAX_STACK_PHOTOS ? undefined : { code: 'photo_limit' };
  },

  effects({ after }, context) {
    const stack = context.get('logStack', after.ownerId);
    if (!stack) return;
    const photoIds = context
      .find('photo', 'ownerId', stack.id)
      .map(({ id }) => id)
      .sort();
    if (sameValue(photoIds, stack.photoIds)) return;
    context.put('logStack', stack.id, { photoIds });
    if (photoIds.length > Math.max(MAX_STACK_PHOTOS, stack.photoIds.length)) {
      context.flag({ entity: 'logStack', id: stack.id }, { code: 'photo_limit', otherId: after.id });
    }
  },
});
