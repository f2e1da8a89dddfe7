import type * as Phone from './host';

const LOCK = 'forestry-data';
/** A tab that is reloading or closing lets go of the lock first, and of its database files a moment later. */
const HANDOVER_MS = 400;

export const DEFAULT_SERVER: typeof Phone.DEFAULT_SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;

export const PRIVACY_URL: typeof Phone.PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;

export const reloadApp: typeof Phone.reloadApp = () => location.reload();

/** Their names change with each build. */
const OWN_SCRIPTS = [...document.querySelectorAll('body > script[src^="/_expo/"]')].map(
  (script) => `"${script.getAttribute('src')}"`,
);

/** A new build takes over as soon as the browser has it. A page that nobody has touched yet loads it by itself. */
function followUpdates(onNews: Phone.Claim['onNews']): void {
  const { serviceWorker } = navigator;
  let isInUse = false;
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, () => (isInUse = true), { capture: true, once: true });
  async function compare(): Promise<void> {
    if (!serviceWorker.controller) return;
    const keptPage = await (await fetch('/index.html')).text();
    if (OWN_SCRIPTS.every((name) => keptPage.includes(name))) return;
    if (isInUse) onNews({ updateIsReady: true });
    else reloadApp();
  }
  serviceWorker.addEventListener('controllerchange', () => compare().catch(console.warn));
  // The new build may have taken over while this one was starting.
  compare().catch(console.warn);
  const look = serviceWorker.register('/sw.js').then((registration) => registration.update());
  // With no signal there is nothing to look at.
  look.catch(() => undefined);
}

export const claimData: typeof Phone.claimData = ({ onObstacle, onNews, release }) =>
  new Promise((resolve) => {
    if (!isSecureContext) return onObstacle('insecure');
    void navigator.storage.persist().then((granted) => onNews({ storageMayBeCleared: !granted }));
    if (!__DEV__ && navigator.serviceWorker) followUpdates(onNews);
    const hold = (delayMs: number): Promise<never> => {
      new BroadcastChannel(LOCK).onmessage = () => void release().finally(() => location.reload());
      setTimeout(resolve, delayMs);
      return new Promise(() => undefined);
    };
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold(0);
      const notice = setTimeout(() => onObstacle('elsewhere'), HANDOVER_MS);
      void navigator.locks.request(LOCK, () => {
        clearTimeout(notice);
        return hold(HANDOVER_MS);
      });
      return undefined;
    });
  });

export const takeOver: typeof Phone.takeOver = () => new BroadcastChannel(LOCK).postMessage('hand over');

export const announceLanguage: typeof Phone.announceLanguage = (language) => {
  document.documentElement.lang = language;
};
