import type { Entity } from '../records/entity';
import { document } from './document';
import { documentText } from './document-text';
import { documentType } from './document-type';
import { documentVersion } from './document-version';

export const documentEntities: readonly Entity[] = [documentType, document, documentVersion, documentText];
