import { viewOf } from '@forestry/core/documents/file-type';
import { fold, searchWords } from '@forestry/core/search/fold';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress';
import { useFileUri } from '@/hooks/use-file-uri';
import { useText } from '@/hooks/use-text';
import { useColors } from '@/hooks/use-theme';
import { PdfView } from '@/lib/viewer/pdf-view';
import type { Command, ViewerEvent, ViewerHandle } from '@/lib/viewer/page/messages';
import { documents } from '@/locales/documents';
import { sync } from '@/locales/sync';
import { useEngine, useSession } from '@/stores/session';
import { shareDocument, type TitledFile } from './share-document';
import { PasswordPrompt, ViewerToolbar } from './viewer-controls';

interface Props {
  file: TitledFile;
  /** Words to mark in a PDF, which opens at the first of them. */
  find?: string;
}

/** A file of any type: shown if the app can, and otherwise with what to do about it. */
export function FileView({ file, find }: Props): ReactElement {
  const t = useText();
  const uri = useFileUri(file.fileKey, true);
  const view = viewOf(file);
  const isLacking = useSession((state) => state.status.lacking?.includes(file.fileKey));
  if (uri === null)
    return <EmptyState icon="cloud-off" text={t(isLacking ? sync.lacksFile : documents.willDownload)} />;
  if (uri === undefined) return <Loading file={file} />;
  if (!view) return <Elsewhere file={file} text={t(documents.otherType)} />;
  return <Viewer key={uri} uri={uri} view={view} file={file} find={find} />;
}

function Loading({ file }: { file: TitledFile }): ReactElement {
  const t = useText();
  const moved = useSession((state) => state.status.transfers[file.fileKey]);
  if (moved === undefined) return <EmptyState icon="hourglass-top" text={t(documents.opening)} />;
  return (
    <Column padded>
      <EmptyState icon="file-download" text={t(documents.downloading)} />
      {file.size ? <ProgressBar label={t(documents.downloading)} fraction={moved / file.size} /> : null}
    </Column>
  );
}

function Elsewhere({ file, text }: { file: TitledFile; text: string }): ReactElement {
  const t = useText();
  const engine = useEngine();
  return (
    <EmptyState icon="insert-drive-file" text={text}>
      <Button icon="open-in-new" label={t(documents.openElsewhere)} onPress={() => shareDocument(engine, file)} />
    </EmptyState>
  );
}

function Viewer({ uri, view, file, find = '' }: Props & { uri: string; view: 'pdf' | 'image' }): ReactElement {
  const t = useText();
  const { sunken, background } = useColors();
  const viewer = useRef<ViewerHandle>(null);
  const [state, setState] = useState<ViewerEvent>();
  const send = (command: Command): void => viewer.current?.send(command);
  const shown = state?.type === 'shown';
  useEffect(() => {
    // The viewer ignores accents, but does not know that ae can stand for ä.
    const words = new Set(searchWords(`${find} ${fold(find)}`));
    if (shown) viewer.current?.send({ type: 'find', words: [...words] });
  }, [shown, find]);

  if (state?.type === 'broken') return <Elsewhere file={file} text={t(documents.broken)} />;
  return (
    <Column grow>
      <Column grow>
        <PdfView ref={viewer} uri={uri} view={view} label={file.title} background={sunken} onEvent={setState} />
        {!shown && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[StyleSheet.absoluteFill, { backgroundColor: background }]}
          >
            {state ? (
              <PasswordPrompt wrong={state.wrong} onSubmit={(password) => send({ type: 'password', password })} />
            ) : (
              <EmptyState icon="hourglass-top" text={t(documents.opening)} />
            )}
          </ScrollView>
        )}
      </Column>
      {state?.type !== 'locked' && <ViewerToolbar view={view} position={state} send={send} />}
    </Column>
  );
}
