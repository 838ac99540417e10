import {
  Button,
  ChoiceCard,
  Prompt,
  ScorePicker,
  SheetPage,
  type IconName,
} from '@/components/common';
import { DEPTH_WORDS, DURATION_CHOICES } from '@/config/painWords';
import { durationPhrase } from '@/services/pain/duration';
import { placePhrase } from '@/services/pain/places';
import { depthSchema, type Depth, type Pain } from '@/types/pain';
import type { SheetStep } from '@/types/painDraft';
import { capitalise } from '@/utils/text';

import { ChoiceGrid } from './ChoiceGrid';
import type { StepProps } from './steps';

const DEPTH_ICONS: Record<Depth, IconName> = {
  surface: 'hand-back-right-outline',
  deep: 'bone',
};

/** One tap answers and moves on. "Next" shows only over an answer that is already there. */
const nextIf = (answered: boolean, go: StepProps['go']) =>
  answered && <Button label="Next" onPress={() => go()} />;

const durationOf = ({ durationWeeks, durationDays }: Pain) => ({
  durationWeeks,
  durationDays,
});

function SameAs(props: { pain: Pain; words: string; onPress(): void }) {
  return (
    <ChoiceCard
      icon="equal"
      title={`Like ${placePhrase(props.pain)}`}
      description={capitalise(props.words)}
      onPress={props.onPress}
    />
  );
}

export function IntensityStep({ values: { intensity }, go }: StepProps) {
  return (
    <SheetPage footer={nextIf(intensity !== undefined, go)}>
      <Prompt question="How strong is it?" hint="Think of today, from 0 to 10." />
      <ScorePicker
        value={intensity}
        onChange={(score) => go(undefined, { intensity: score })}
      />
    </SheetPage>
  );
}

type OfferingProps = StepProps & { like?: Pain };

export function DepthStep({
  values,
  go,
  like,
  pastDuration,
}: OfferingProps & { pastDuration: SheetStep }) {
  return (
    <SheetPage footer={nextIf(!!values.depth, go)}>
      <Prompt question="How deep is it?" />
      {depthSchema.options.map((depth) => (
        <ChoiceCard
          key={depth}
          title={DEPTH_WORDS[depth].label}
          description={DEPTH_WORDS[depth].hint}
          icon={DEPTH_ICONS[depth]}
          selected={depth === values.depth}
          onPress={() => go(undefined, { depth })}
        />
      ))}
      {like && values.durationWeeks === undefined && (
        <SameAs
          pain={like}
          words={`${DEPTH_WORDS[like.depth].short}, and ${durationPhrase(like)}`}
          onPress={() => go(pastDuration, { depth: like.depth, ...durationOf(like) })}
        />
      )}
    </SheetPage>
  );
}

export function DurationStep({ values, go, like }: OfferingProps) {
  const { durationWeeks, durationDays } = values;
  return (
    <SheetPage footer={nextIf(durationWeeks !== undefined, go)}>
      <Prompt question="How long has it hurt?" hint="Pick the nearest." />
      {like && durationWeeks === undefined && (
        <SameAs
          pain={like}
          words={durationPhrase(like)}
          onPress={() => go(undefined, durationOf(like))}
        />
      )}
      <ChoiceGrid
        choices={DURATION_CHOICES.map(({ label, weeks, days }) => ({
          title: label,
          selected: weeks === durationWeeks && days === durationDays,
          onPress: () => go(undefined, { durationWeeks: weeks, durationDays: days }),
        }))}
      />
    </SheetPage>
  );
}
