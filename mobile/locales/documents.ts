import { phrases } from './phrase';

export const documents = phrases({ document: ['Document', 'Dokument', 'Document', 'Documento'] });
