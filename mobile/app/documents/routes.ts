import { DocumentScreen } from './document';
import { DocumentFormScreen } from './document-form';
import { DocumentsScreen } from './documents';

export const documentRoutes = {
  Documents: DocumentsScreen,
  Document: DocumentScreen,
  DocumentForm: DocumentFormScreen,
};
