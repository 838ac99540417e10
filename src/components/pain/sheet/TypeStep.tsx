import { memo, useState, type ReactNode } from 'react';

import {
  Button,
  Inline,
  Pill,
  Prompt,
  SheetPage,
  type IconName,
} from '@/components/common';
import { EXTRA_QUALITIES, PAIN_TYPE_WORDS } from '@/config/painWords';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { useStableCallback } from '@/hooks/useStableCallback';
import { fromFeelings } from '@/services/pain/revise';
import type { Pain, Quality } from '@/types/pain';
import { PAIN_TYPES, type PainType } from '@/types/region';
import { toggled } from '@/utils/collections';
import { capitalise } from '@/utils/text';

import { ChoiceGrid } from './ChoiceGrid';
import { PillChoices } from './PillChoices';
import type { StepProps } from './steps';

const ICONS: Record<PainType, IconName> = {
  sharp: 'flash',
  dull: 'blur',
  burning: 'fire',
  pulling: 'arrow-expand-horizontal',
  radiating: 'access-point',
  stabbing: 'arrow-collapse-down',
  stiff: 'lock-outline',
  tingling: 'dots-hexagon',
};

interface FeelingsProps extends Partial<Pick<Pain, 'painType' | 'qualities'>> {
  several: boolean;
  onSeveral(several: true): void;
  onFeel(feelings: Quality[]): void;
}

// The same for every place, so it is built once, before the sheet opens.
const Feelings = memo((props: FeelingsProps) => {
  const { painType, qualities = [], several, onSeveral, onFeel } = props;
  const { narrow } = useLayoutRoom();
  const chosen = painType ? [painType, ...qualities] : qualities;
  return (
    <>
      <Prompt
        question="What does it feel like?"
        hint={several ? 'Pick all that fit, the strongest first.' : undefined}
        variant={narrow ? 'section' : 'title'}
      />
      <ChoiceGrid
        choices={PAIN_TYPES.map((type) => ({
          title: capitalise(type),
          description: PAIN_TYPE_WORDS[type].hint,
          icon: narrow ? undefined : ICONS[type],
          selected: chosen.includes(type),
          onPress: () => onFeel(several ? toggled(chosen, type) : [type]),
        }))}
      />
      {several ? (
        <PillChoices
          options={EXTRA_QUALITIES}
          chosen={chosen}
          labelOf={capitalise}
          onChange={onFeel}
        />
      ) : (
        <Inline wrap>
          <Pill label="Numb" onPress={() => onFeel(['numb'])} />
          <Pill icon="plus" label="More than one" onPress={() => onSeveral(true)} />
        </Inline>
      )}
    </>
  );
});

/** One tap answers and moves on, unless the pain has more than one feeling. */
export function TypeStep({
  values,
  change,
  go,
  children,
}: StepProps & { children: ReactNode }) {
  const { side, painType, qualities } = values;
  const [asked, setAsked] = useState(false);
  const several = asked || !!qualities?.length;
  const feel = useStableCallback((feelings: Quality[]) => {
    const answers = fromFeelings(feelings, painType);
    if (several) {
      setAsked(true);
      change(answers);
    } else {
      go(undefined, answers);
    }
  });
  return (
    <SheetPage footer={side && painType && <Button label="Next" onPress={() => go()} />}>
      {children}
      {side && (
        <Feelings
          painType={painType}
          qualities={qualities}
          several={several}
          onSeveral={setAsked}
          onFeel={feel}
        />
      )}
    </SheetPage>
  );
}
