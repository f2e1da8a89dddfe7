import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LastImport } from '@/components/imports/last-import';
import { PreviewScreen } from '@/components/imports/preview-screen';
import { SourceButtons } from '@/components/imports/source-buttons';
import { useImport } from '@/components/imports/use-import';
import { explainFailure } from '@/components/imports/wording';
import { Button } from '@/components/ui/button';
import { EmptyState, Notice } from '@/components/ui/notice';
import { StepList, type Step } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { useLeave } from '@/components/ui/split';
import { useFormat, useText } from '@/hooks/use-text';
import { imports } from '@/locales/imports';

export function ImportScreen({ route }: StaticScreenProps<{ entity: 'address' | 'task' }>): ReactElement {
  const t = useText();
  const format = useFormat();
  const leave = useLeave();
  const entity = route.params?.entity === 'task' ? 'task' : 'address';
  const importing = useImport(entity);
  const { preview, work, error, outcome } = importing;
  const title = t(imports[`${entity}Title`]);

  if (preview) return <PreviewScreen preview={preview} importing={importing} />;
  if (work) {
    const names = work.step === 'undoing' ? [work.step] : (['reading', 'comparing'] as const);
    const current = names.findIndex((name) => name === work.step);
    const steps = names.map((name, index): Step => {
      const state = index < current ? 'done' : index === current ? 'current' : 'waiting';
      return { label: t(imports[name]), state, fraction: work.fraction };
    });
    return (
      <Screen title={title}>
        <StepList steps={steps} />
      </Screen>
    );
  }
  const saved = outcome === 'saved';
  return (
    <Screen
      title={title}
      footer={
        <>
          <SourceButtons entity={entity} open={importing.open} main={!saved} />
          {saved && <Button kind="primary" icon="list" label={t(imports.toList)} onPress={leave} />}
        </>
      }
    >
      {error ? <Notice tone="danger" text={explainFailure(t, format, error)} /> : null}
      {saved && <Notice tone="success" text={t(imports.finished)} />}
      {outcome && outcome !== 'saved' && (
        <Notice text={t(outcome.kept > 0 ? imports.undoneExcept : imports.undone, { n: outcome.kept })} />
      )}
      {!saved && <EmptyState icon="upload-file" text={t(imports[`${entity}Intro`])} />}
      <LastImport entity={entity} undo={importing.undo} />
    </Screen>
  );
}
