import { Inline, Pill } from '@/components/common';
import { VIEWS } from '@/services/figure/areas';
import type { BodyView } from '@/types/figure';
import { capitalise } from '@/utils/text';

export function ViewPills({
  view,
  onTurn,
}: {
  view: BodyView;
  onTurn(view: BodyView): void;
}) {
  return (
    <Inline role="radiogroup" aria-label="View of the body" gap="xs" wrap>
      {VIEWS.map((each) => (
        <Pill
          key={each}
          role="radio"
          label={capitalise(each)}
          selected={each === view}
          onPress={() => onTurn(each)}
        />
      ))}
    </Inline>
  );
}
