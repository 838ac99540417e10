import type { ReactNode } from 'react';

import {
  Button,
  ChoiceCard,
  Prompt,
  ScorePicker,
  SheetPage,
  Text,
  type IconName,
} from '@/components/common';
import { DEPTH_WORDS, DURATION_CHOICES, PAIN_TYPE_WORDS } from '@/config/painWords';
import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { depthSchema, type Depth, type Pain } from '@/types/pain';
import { PAIN_TYPES, type PainType } from '@/types/region';
import { capitalise } from '@/utils/text';

import { ChoiceGrid } from './ChoiceGrid';
import type { StepProps } from './steps';

const TYPE_ICONS: Record<PainType, IconName> = {
  sharp: 'flash',
  dull: 'blur',
  burning: 'fire',
  pulling: 'arrow-expand-horizontal',
  radiating: 'access-point',
  stabbing: 'arrow-collapse-down',
  stiff: 'lock-outline',
  tingling: 'dots-hexagon',
};

const DEPTH_ICONS: Record<Depth, IconName> = {
  surface: 'hand-back-right-outline',
  deep: 'bone',
};

/** One tap answers and moves on. "Next" shows only over an answer that is already there. */
function oneTap({ change, go }: StepProps, answered: boolean) {
  return {
    footer: answered && <Button label="Next" onPress={() => go()} />,
    answer(values: Partial<Pain>) {
      change(values);
      go();
    },
  };
}

export function TypeStep({ children, ...step }: StepProps & { children: ReactNode }) {
  const { side, painType } = step.values;
  const { footer, answer } = oneTap(step, !!side && !!painType);
  const { narrow } = useLayoutRoom();
  return (
    <SheetPage footer={footer}>
      {children}
      {side && (
        <>
          <Text variant={narrow ? 'section' : 'title'} heading={2}>
            What does it feel like?
          </Text>
          <ChoiceGrid
            choices={PAIN_TYPES.map((type) => ({
              title: capitalise(type),
              description: PAIN_TYPE_WORDS[type].hint,
              icon: narrow ? undefined : TYPE_ICONS[type],
              selected: type === painType,
              onPress: () => answer({ painType: type }),
            }))}
          />
        </>
      )}
    </SheetPage>
  );
}

export function IntensityStep(step: StepProps) {
  const { intensity } = step.values;
  const { footer, answer } = oneTap(step, intensity !== undefined);
  return (
    <SheetPage footer={footer}>
      <Prompt question="How strong is it?" hint="Think of today, from 0 to 10." />
      <ScorePicker value={intensity} onChange={(score) => answer({ intensity: score })} />
    </SheetPage>
  );
}

export function DepthStep(step: StepProps) {
  const { footer, answer } = oneTap(step, !!step.values.depth);
  return (
    <SheetPage footer={footer}>
      <Prompt question="How deep is it?" />
      {depthSchema.options.map((depth) => (
        <ChoiceCard
          key={depth}
          title={DEPTH_WORDS[depth].label}
          description={DEPTH_WORDS[depth].hint}
          icon={DEPTH_ICONS[depth]}
          selected={depth === step.values.depth}
          onPress={() => answer({ depth })}
          style={TALL}
        />
      ))}
    </SheetPage>
  );
}

export function DurationStep(step: StepProps) {
  const { durationWeeks, durationDays } = step.values;
  const { footer, answer } = oneTap(step, durationWeeks !== undefined);
  return (
    <SheetPage footer={footer}>
      <Prompt question="How long has it hurt?" hint="Pick the nearest." />
      <ChoiceGrid
        choices={DURATION_CHOICES.map(({ label, weeks, days }) => ({
          title: label,
          selected: weeks === durationWeeks && days === durationDays,
          onPress: () => answer({ durationWeeks: weeks, durationDays: days }),
        }))}
      />
    </SheetPage>
  );
}

const TALL = { minHeight: 120 };
