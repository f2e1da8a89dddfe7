import type { Engine } from '@forestry/sync/engine';
import { useSession } from './session';
import { useSettings } from './settings';

async function mirrorUser(engine: Engine): Promise<void> {
  const { id, companyId } = engine.device.user;
  const [user, company] = [await engine.get('user', id), await engine.get('company', companyId)];
  const { session } = useSession.getState();
  if (session?.engine === engine) useSession.setState({ session: { ...session, user: user ?? session.user, company } });
}

async function mirrorEmergency(engine: Engine): Promise<void> {
  const numbers = await engine.pluck('emergencyNumber', ['label', 'number'], { orderBy: ['position', 'id'] });
  const points = await engine.pluck('rescuePoint', ['id', 'code', 'name', 'lat', 'lon', 'accessNote']);
  useSettings.setState({
    emergency: { numbers: numbers.length > 0 ? numbers : useSettings.getInitialState().emergency.numbers, points },
  });
}

/** Keeps the few records that every screen needs in the stores. Returns the function that stops it. */
export async function mirrorRecords(engine: Engine): Promise<() => void> {
  await mirrorUser(engine);
  if (!engine.status.current.download) await mirrorEmergency(engine);
  return engine.subscribe((topics) => {
    if (topics.has('user') || topics.has('company')) mirrorUser(engine).catch(console.warn);
    if (topics.has('emergencyNumber') || topics.has('rescuePoint')) mirrorEmergency(engine).catch(console.warn);
  });
}
