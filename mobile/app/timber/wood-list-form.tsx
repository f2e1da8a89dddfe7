import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form/fields';
import { RecordForm } from '@/components/form/record-form';
import { ProjectField } from '@/components/projects/project-field';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { timber } from '@/locales/timber';

export function WoodListFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const id = route.params?.id;
  return (
    <RecordForm
      entity="woodList"
      id={id}
      title={t(id ? timber.woodList : timber.addList)}
      remember={['projectId']}
      deletable
      onDeleted={() => navigation.dispatch(StackActions.popToTop())}
      onSaved={id ? undefined : (list) => navigation.dispatch(StackActions.replace('WoodList', { id: list.id }))}
    >
      <TextField name="name" label={t(common.name)} autoFocus={!id} />
      <ProjectField />
    </RecordForm>
  );
}
