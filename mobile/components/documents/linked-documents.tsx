import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useText } from '@/hooks/use-text';
import { documents } from '@/locales/documents';
import { AddButtons } from './add-buttons';
import { DocumentRow } from './document-row';
import { UnsavedDocuments } from './unsaved-documents';
import { useAdding, type DocumentLink } from './use-adding';
import { useDocuments } from './use-documents';

const SHOWN = 12;

/** The newest documents of a project, an address, a task or a stack, and the way to add more. */
export function LinkedDocuments({ link, kind }: { link: DocumentLink; kind?: 'file' | 'acceptance' }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const adding = useAdding(link);
  const rows = useDocuments({ where: { ...link, kind }, limit: SHOWN + 1 });
  const reports = kind === 'acceptance';
  return (
    <Column>
      {!reports && <UnsavedDocuments link={link} />}
      {rows?.slice(0, SHOWN).map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          onPress={() => navigation.navigate('Document', { id: document.id })}
        />
      ))}
      {rows && rows.length > SHOWN && (
        <Row icon="folder" title={t(documents.showAll)} onPress={() => navigation.navigate('Documents', link)} />
      )}
      {(!reports || rows?.length === 0) && (
        <Column padded gap="md">
          {rows?.length === 0 && (
            <Text color="secondaryText">{t(reports ? documents.noAcceptances : documents.empty)}</Text>
          )}
          {!reports && <AddButtons {...adding} />}
        </Column>
      )}
    </Column>
  );
}
