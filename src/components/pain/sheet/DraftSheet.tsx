import { useIsFocused } from '@react-navigation/native';

import { useDraft } from '@/hooks/useDraft';
import type { Pain } from '@/types/pain';
import { painDraftSchema } from '@/types/painDraft';

import { PAIN_DRAFT } from '../usePainMap';
import { DescriptorSheet } from './DescriptorSheet';

/** The sheet is open while there is a draft. Only this part redraws as the draft changes. */
export function DraftSheet({ pains }: { pains: readonly Pain[] }) {
  const [draft, setDraft] = useDraft(PAIN_DRAFT, painDraftSchema);
  // A modal would cover the screens that open from it.
  const focused = useIsFocused();
  return (
    focused &&
    draft && (
      <DescriptorSheet
        start={draft}
        pains={pains}
        onDraft={setDraft}
        onClose={() => setDraft(undefined)}
      />
    )
  );
}
