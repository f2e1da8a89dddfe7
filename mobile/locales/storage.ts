import { phrases } from './phrase';

export const storage = phrases({
  pinDocument: [
    'Always keep on this device',
    'Immer auf diesem Gerät behalten',
    'Toujours garder sur cet appareil',
    'Tieni sempre su questo dispositivo',
  ],
  pinProject: [
    'Always keep this project’s documents on this device',
    'Dokumente dieses Projekts immer auf diesem Gerät behalten',
    'Toujours garder les documents de ce projet sur cet appareil',
    'Tieni sempre i documenti di questo progetto su questo dispositivo',
  ],
});
