import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { shortfallNote } from '@/services/programme/explain';
import { selectAnswers } from '@/store/slices/health';
import type { Programme } from '@/types/programme';

/** What a person should know before following this programme. Usually nothing. */
export function CareNotes({ programme }: { programme: Programme }) {
  const hadSurgery = useAppSelector(selectAnswers)['recent-surgery'];
  return (
    <>
      <Notice>
        {hadSurgery &&
          "After an operation, your surgeon's plan comes first. Ask them before you add these exercises."}
      </Notice>
      <Notice>{shortfallNote(programme)}</Notice>
    </>
  );
}
