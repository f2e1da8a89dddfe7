import {
  DOCUMENT_TOPICS,
  listDocuments,
  type DocumentQuery,
  type ListedDocument,
} from '@forestry/sync/documents/queries';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';

/** A few documents, kept current with the state of their files. */
export function useDocuments(query: Omit<DocumentQuery, 'today'>): ListedDocument[] | undefined {
  const today = useToday();
  return useLive([query, today], (read) => listDocuments(read, { ...query, today }), DOCUMENT_TOPICS);
}
