import { Card, Notice, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import {
  CONCERN_NOTES,
  levelNote,
  levelTitle,
  swapNote,
} from '@/services/programme/explain';
import { selectProgrammeNews } from '@/store/slices/programme';

const WARM = { tint: 'go', icon: 'check-circle-outline', label: 'Well done' } as const;
const CALM = { tint: 'info', icon: 'tune', label: 'Thank you for telling us' } as const;

/** What has just changed in the programme, and why. A newer map overtakes the feedback. */
export function News({ isOvertaken }: { isOvertaken: boolean }) {
  const { level, concern, swaps } = useAppSelector(selectProgrammeNews);
  const wentWell = !concern && (level?.why === 'easy' || level?.why === 'right');
  return (
    <>
      {(level || concern) && !isOvertaken && (
        <Card role="status" strip={wentWell ? WARM : CALM}>
          {level && (
            <Text variant="section" heading={2} aria-live="polite">
              {levelTitle(level)}
            </Text>
          )}
          {concern && (
            <Text variant="strong" aria-live="polite">
              {CONCERN_NOTES[concern]}
            </Text>
          )}
          {level && <Text aria-live="polite">{levelNote(level)}</Text>}
        </Card>
      )}
      <Notice tint="info" icon="swap-horizontal">
        {swaps.map(swapNote).join('\n\n')}
      </Notice>
    </>
  );
}
