import { projectOfLink } from '@forestry/sync/projects/linked-project';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { create } from 'zustand';
import { attempt } from '@/hooks/use-action';
import { watchDrops } from '@/lib/files/drop';
import { pickFiles, type PickedFile } from '@/lib/files/pick-files';
import { useEngine } from '@/stores/session';

export type DocumentLink = {
  projectId?: string;
  addressId?: string;
  taskId?: string;
  stackId?: string;
};

/** What waits for the form that files it. A route's params are only text, and cannot carry this. */
export const useIncoming = create<{ files: PickedFile[]; scan: boolean }>(() => ({ files: [], scan: false }));

export const handToForm = (files: PickedFile[]): void =>
  useIncoming.setState((waiting) => ({ files: [...waiting.files, ...files] }));

/** The ways of adding documents, each of which leads to the form. */
export function useAdding(link: DocumentLink): {
  pick(): Promise<void>;
  scan(): void;
  take(files: PickedFile[]): void;
} {
  const navigation = useNavigation();
  const engine = useEngine();
  // Without its project, a task's or a stack's document would not download by itself.
  // Each adding is a draft of its own, so that new files never take on an older draft's project or readers.
  async function openForm(): Promise<void> {
    const projectId = await projectOfLink(engine, link);
    navigation.navigate('DocumentForm', { ...link, projectId, draft: engine.device.newId() });
  }
  const take = (files: PickedFile[]): void => {
    if (files.length === 0) return;
    handToForm(files);
    void attempt(openForm);
  };
  const scan = (): void => {
    useIncoming.setState({ scan: true });
    void attempt(openForm);
  };
  return { take, scan, pick: async () => take(await pickFiles(true)) };
}

/** Takes the files that are dropped while this screen is on top. Returns whether some hover over it. */
export function useDrop(onDrop: (files: PickedFile[]) => void): boolean {
  const [hovering, onHover] = useState(false);
  useFocusEffect(useCallback(() => watchDrops({ onHover, onDrop }), [onDrop]));
  return hovering;
}
