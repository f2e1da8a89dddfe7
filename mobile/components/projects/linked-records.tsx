import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkedDocuments } from '@/components/documents/linked-documents';
import { LinkedTasks } from '@/components/tasks/linked-tasks';
import { SectionHeading } from '@/components/ui/row';
import { SPACE } from '@/constants/tokens';
import { useText } from '@/hooks/use-text';
import { projects } from '@/locales/projects';

/** At the foot of a form: the tasks of a site or a stack, and a stack's documents. */
export function LinkedRecords({ link }: { link: { stackId: string } | { siteId: string } }): ReactElement {
  const t = useText();
  return (
    <View style={styles.edgeToEdge}>
      <SectionHeading title={t(projects.tasks)} />
      <LinkedTasks link={link} />
      {'stackId' in link && (
        <>
          <SectionHeading title={t(projects.documents)} />
          <LinkedDocuments link={link} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.md } });
