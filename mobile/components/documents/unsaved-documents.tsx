import { listNewDrafts } from '@forestry/sync/forms/drafts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { documents } from '@/locales/documents';
import { input } from '@/locales/input';
import type { StagedFile } from './files-field';
import type { DocumentLink } from './use-adding';

/** Files and scans whose form was left before Save. Each row leads back to it. */
export function UnsavedDocuments({ link }: { link: DocumentLink }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const drafts = useLive([], (read) => listNewDrafts(read, 'document'), ['kept']) ?? [];
  const rows = drafts.map(({ scope, values }) => {
    const { files = [], pages = [] } = values as { files?: StagedFile[]; pages?: unknown[] };
    const names = files.map(({ title, fileName }) => title || fileName);
    if (pages.length > 0) names.push(t(documents.pages, { n: pages.length }));
    const isLinked = Object.entries(link).every(([field, id]) => !id || values[field] === id);
    if (names.length === 0 || !isLinked) return null;
    return (
      <Row
        key={scope}
        icon="history"
        title={names.join(', ')}
        mark={<Badge tone="warning" label={t(input.unsavedFiles)} />}
        onPress={() => navigation.navigate('DocumentForm', { draft: scope })}
      />
    );
  });
  return <>{rows}</>;
}
