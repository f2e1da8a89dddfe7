import { anId, needing } from '../guards';
import { DocumentScreen } from './document';
import { DocumentFormScreen } from './document-form';
import { DocumentsScreen } from './documents';

export const documentRoutes = {
  Documents: DocumentsScreen,
  Document: needing(DocumentScreen, anId),
  DocumentForm: DocumentFormScreen,
};
