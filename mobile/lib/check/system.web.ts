import type * as Phone from './system';

export const describeSystem: typeof Phone.describeSystem = () => navigator.userAgent;

export const tryNotification: typeof Phone.tryNotification = async () => ({ state: 'absent' });

export const tryBackgroundSync: typeof Phone.tryBackgroundSync = async () => ({ state: 'absent' });

export const watchUncaught: typeof Phone.watchUncaught = (onError) => {
  addEventListener('error', ({ error }) => onError(error));
  addEventListener('unhandledrejection', ({ reason }) => onError(reason));
};
