import { LETTERHEAD_ID } from '@forestry/core/company/letterhead';
import { loadSender } from '@forestry/sync/timber/papers';
import { useEffect } from 'react';
import { useRecord } from '@/hooks/use-live';
import { setLetterheadSource } from '@/lib/print/letterhead';
import { noteError } from '@/stores/device-log';
import { useEngine } from '@/stores/session';

/** Puts the firm's letterhead on every PDF of this session, and fetches its logo while there is signal. */
export function LetterheadKeeper(): null {
  const engine = useEngine();
  const logoKey = useRecord('letterhead', LETTERHEAD_ID)?.logoKey;
  useEffect(() => {
    setLetterheadSource(() => loadSender(engine));
    return () => setLetterheadSource(undefined);
  }, [engine]);
  useEffect(() => {
    if (logoKey) engine.files.fetch(logoKey).catch(noteError);
  }, [engine, logoKey]);
  return null;
}
