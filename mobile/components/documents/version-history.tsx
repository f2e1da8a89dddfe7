import type { DocumentFile } from '@forestry/core/documents/file-fields';
import { listVersions } from '@forestry/sync/documents/queries';
import { replaceFile } from '@forestry/sync/documents/commands';
import type { Local } from '@forestry/sync/records';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { attempt } from '@/hooks/use-action';
import { useLive, useLookup } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { pickFiles } from '@/lib/files/pick-files';
import { common } from '@forestry/core/locales/common';
import { documents } from '@/locales/documents';
import { notify } from '@/stores/notices';
import { useEngine } from '@/stores/session';
import { FileView } from './file-view';
import { takeIn } from './intake';
import { shareDocument } from './share-document';

export function VersionHistory({ document }: { document: Local<'document'> }): ReactElement {
  const t = useText();
  const format = useFormat();
  const engine = useEngine();
  const people = useLookup('user');
  const versions = useLive([document.id, document.fileKey], (read) => listVersions(read, document));
  const [openId, open] = useState<string>();
  const opened = versions?.find(({ id }) => id === openId);

  async function makeCurrent(file: DocumentFile): Promise<void> {
    await engine.write((writer) => replaceFile(writer, document.id, file));
    open(undefined);
    notify(t(file.fileKey === document.fileKey ? documents.sameFile : documents.replaced));
  }
  async function replace(): Promise<void> {
    const [picked] = await pickFiles(false);
    if (picked) await makeCurrent(await takeIn(engine, picked));
  }

  return (
    <>
      {versions?.map(({ id, number, current, createdBy, createdAt, fileName, size }) => (
        <Row
          key={id}
          title={t(documents.version, { n: number })}
          detail={[people.get(createdBy)?.name, format.dateTime(createdAt), fileName, !!size && format.bytes(size)]}
          mark={current && <Badge tone="success" icon="check" label={t(documents.current)} />}
          onPress={() => open(id)}
        />
      ))}
      <Column padded>
        <Button icon="upload-file" label={t(documents.replace)} onPress={() => void attempt(replace)} />
      </Column>
      {opened && (
        <Sheet
          title={t(documents.version, { n: opened.number })}
          layout="fill"
          onClose={() => open(undefined)}
          footer={
            <Columns>
              <Button
                icon="share"
                label={t(documents.share)}
                onPress={() => shareDocument(engine, { ...opened, title: document.title })}
              />
              {opened.fileKey !== document.fileKey && (
                <Button icon="restore" label={t(common.restore)} onPress={() => makeCurrent(opened)} />
              )}
            </Columns>
          }
        >
          <FileView file={{ ...opened, title: document.title }} />
        </Sheet>
      )}
    </>
  );
}
