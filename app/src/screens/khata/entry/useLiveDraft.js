import { draftOfEntry, followChange } from '@kirana/core/entryDraft';
import { useCallback, useState } from 'react';
import { useRead } from '../../../hooks/useRead';
import { readLine } from '../../../stores/khataEntries';

/** A line being edited, and its draft. Both take up what another phone changes meanwhile. */
export function useLiveDraft(opened, ledgerRevision) {
  const { data } = useRead(
    useCallback(() => readLine(opened.current), [opened]),
    ledgerRevision,
  );
  const line = data ?? opened;
  const [basis, setBasis] = useState(opened.current);
  const [draft, setDraft] = useState(() => draftOfEntry(basis));
  if (line.current.id !== basis.id) {
    setDraft(followChange(draft, basis, line.current));
    setBasis(line.current);
  }
  return { line, draft, setDraft };
}
