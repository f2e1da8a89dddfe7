import type * as Phone from './host';

const LOCK = 'forestry-data';
/** A tab that is reloading or closing lets go of the lock first, and of its database files a moment later. */
const HANDOVER_MS = 400;

export const DEFAULT_SERVER: typeof Phone.DEFAULT_SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;

export const claimData: typeof Phone.claimData = ({ onObstacle, release }) =>
  new Promise((resolve) => {
    if (!isSecureContext) return onObstacle('insecure');
    void navigator.storage.persist();
    if (!__DEV__) void navigator.serviceWorker?.register('/sw.js');
    const hold = (delayMs: number): Promise<never> => {
      new BroadcastChannel(LOCK).onmessage = () => void release().finally(() => location.reload());
      setTimeout(resolve, delayMs);
      return new Promise(() => undefined);
    };
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold(0);
      const notice = setTimeout(() => onObstacle('elsewhere'), HANDOVER_MS);
      return void navigator.locks.request(LOCK, () => (clearTimeout(notice), hold(HANDOVER_MS)));
    });
  });

export const takeOver: typeof Phone.takeOver = () => new BroadcastChannel(LOCK).postMessage('hand over');

export const announceLanguage: typeof Phone.announceLanguage = (language) => {
  document.documentElement.lang = language;
};
