import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useText } from '@/hooks/use-text';
import { tasks } from '@/locales/tasks';
import { useTaskCount } from './use-task-count';

export function TaskMoreRows(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const n = useTaskCount();
  return (
    <Row
      icon="task-alt"
      title={t(tasks.tasks)}
      mark={n > 0 && <Badge tone="danger" label={t(tasks.pressing, { n })} />}
      onPress={() => navigation.navigate('Tasks')}
    />
  );
}
