import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { attempt } from '@/hooks/use-action';
import { useEngine } from '@/stores/session';

export interface Line {
  text: string;
  setText(text: string): void;
  /** Empties the line at once, so that the next can be typed, and brings the text back if saving fails. */
  submit(save: (text: string) => Promise<unknown>): Promise<void>;
}

export const lineKey = (name: string): string => `draft:line:${name}`;

/** A line that is saved with Enter. What is typed is kept under `name`, so that it survives a killed app. */
export function useLine(name: string): Line {
  const engine = useEngine();
  const key = lineKey(name);
  const focused = useIsFocused();
  const [line, setLine] = useState<{ key: string; text: string }>();
  useEffect(() => {
    if (!focused) return;
    void attempt(async () => {
      const text = await engine.kept<string>(key);
      if (text) setLine((typed) => (typed?.key === key ? typed : { key, text }));
    });
    // Another screen may take the line over, so it is read again on coming back.
    return () => setLine(undefined);
  }, [engine, key, focused]);

  const text = line?.key === key ? line.text : '';
  function setText(next: string): void {
    setLine({ key, text: next });
    void attempt(() => engine.keep(key, next || undefined));
  }
  async function submit(save: (text: string) => Promise<unknown>): Promise<void> {
    if (!text.trim()) return;
    const saving = attempt(() => save(text));
    setText('');
    if (!(await saving)) setText(text);
  }
  return { text, setText, submit };
}
