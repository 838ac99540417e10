import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { shortfallNote } from '@/services/programme/explain';
import { selectAnswers } from '@/store/slices/health';
import { needsOf } from '@/store/slices/programmeSteps';
import type { Programme } from '@/types/programme';

/** What a person should know before following this programme. Usually nothing. */
export function CareNotes({ programme }: { programme: Programme }) {
  const hadSurgery = useAppSelector(selectAnswers)['recent-surgery'];
  const isHealing = useAppSelector((state) =>
    needsOf(state, programme).pains.some((pain) => pain.isHealing)
  );
  return (
    <>
      <Notice>
        {hadSurgery &&
          "After an operation, your surgeon's plan comes first. Ask them before you add these exercises."}
      </Notice>
      <Notice tint="info">
        {isHealing &&
          'While it heals, we keep to level 1, with no stretch or hard work for the sore part. Move only as far as is comfortable.'}
      </Notice>
      <Notice>{shortfallNote(programme)}</Notice>
    </>
  );
}
