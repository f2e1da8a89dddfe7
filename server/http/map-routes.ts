import { tileTypeOf } from '@forestry/core/places/tile-image';
import type { MapSettings } from '@forestry/core/wire/map';
import type { MapTiles } from '@forestry/core/wire/messages';
import type { FastifyInstance } from 'fastify';
import { Failure } from '../failure';
import type { OpenMapFile } from '../map/map-file';

const INDEX = /^\d{1,9}$/;

export function mapRoutes(app: FastifyInstance, tiles: MapTiles | undefined, file: OpenMapFile | undefined): void {
  app.get('/map', async (): Promise<MapSettings> => ({ file: file?.description ?? null, tiles: tiles ?? null }));

  app.get<{ Params: { z: string; x: string; y: string } }>('/tiles/:z/:x/:y', async (request, reply) => {
    const { z, x, y } = request.params;
    const isTile = [z, x, y].every((index) => INDEX.test(index));
    const bytes = isTile ? file?.read({ z: Number(z), x: Number(x), y: Number(y) }) : undefined;
    const type = bytes && tileTypeOf(bytes);
    if (!type) throw new Failure(404, 'not_found', 'There is no such tile');
    return reply.type(type).send(bytes);
  });
}
