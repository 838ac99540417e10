import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';

import { useDraft } from '@/hooks/useDraft';
import type { Pain } from '@/types/pain';
import { painDraftSchema } from '@/types/painDraft';

import { PAIN_DRAFT } from '../usePainMap';
import { DescriptorSheet } from './DescriptorSheet';

// The sheet holds its own answers, so a draft that it has just handed up is no news to it.
const OpenSheet = memo(DescriptorSheet, (before, after) => before.pains === after.pains);

/** The sheet is open while there is a draft. Only this part redraws as the draft changes. */
export function DraftSheet({ pains }: { pains: readonly Pain[] }) {
  const [draft, setDraft] = useDraft(PAIN_DRAFT, painDraftSchema);
  // A modal would cover the screens that open from it.
  const focused = useIsFocused();
  // The sheet takes a few frames to build, so the map answers the tap first.
  const ready = useDeferredValue(draft !== undefined);
  return (
    focused &&
    ready &&
    draft && (
      <OpenSheet
        start={draft}
        pains={pains}
        onDraft={setDraft}
        onClose={() => setDraft(undefined)}
      />
    )
  );
}
