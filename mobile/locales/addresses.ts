import { phrases } from './phrase';

export const addresses = phrases({ address: ['Address', 'Adresse', 'Adresse', 'Indirizzo'] });
