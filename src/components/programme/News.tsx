import { Card, Notice, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { levelNote, levelTitle, swapNote } from '@/services/programme/explain';
import { selectProgrammeNews } from '@/store/slices/programme';

const WARM = { tint: 'go', icon: 'check-circle-outline', label: 'Well done' } as const;
const CALM = { tint: 'info', icon: 'tune', label: 'Thank you for telling us' } as const;

/** What has just changed in the programme, and why. */
export function News() {
  const { level, swaps } = useAppSelector(selectProgrammeNews);
  return (
    <>
      {level && (
        <Card
          role="status"
          aria-live="polite"
          strip={level.why === 'easy' || level.why === 'right' ? WARM : CALM}
        >
          <Text variant="section" heading={2}>
            {levelTitle(level)}
          </Text>
          <Text>{levelNote(level)}</Text>
        </Card>
      )}
      <Notice tint="info" icon="swap-horizontal">
        {swaps.map(swapNote).join('\n\n')}
      </Notice>
    </>
  );
}
