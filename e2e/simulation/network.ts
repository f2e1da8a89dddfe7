import { setImmediate as tick } from 'node:timers/promises';
import { answer, loseReply, noSignal } from '../support/link';

const FAULTS = [
  noSignal,
  loseReply,
  loseReply,
  (_request, deliver) => deliver().then(deliver),
  (_request, deliver) => deliver().then(async (reply) => (await tick(), await tick(), await tick(), reply)),
  answer(503, 'Service Unavailable'),
  answer(500, '{"code":"server_error"}'),
  answer(200, '<html>Hotel Bären</html>'),
  answer(401, '{"code":"unauthorized"}'),
];

/** 100 kbit/s. The time passes after the request has begun to arrive, as it does on a real link. */
const BYTES_A_MS = 12;

/** A slow link that breaks before more than `world.weakBytes` have passed either way. Part of a file's piece arrives. */
async function overWeakLink(world, request, deliver) {
  const sent = request.payload?.length ?? 0;
  if (sent > world.weakBytes) {
    if (request.method === 'PATCH') await deliver(request.payload.subarray(0, world.weakBytes));
    return noSignal();
  }
  const reply = await deliver();
  world.now += Math.ceil((sent + reply.data.length) / BYTES_A_MS);
  return request.method === 'GET' && reply.data.length > world.weakBytes ? noSignal() : reply;
}

/** What stands between each device and the server. */
export const networkOf = (world) => (request, deliver) => {
  const onward = world.weakBytes ? () => overWeakLink(world, request, deliver) : () => deliver();
  return world.random.chance(world.faultRate) ? world.random.pick(FAULTS)(request, onward) : onward();
};
