import { PainSigns } from '@/components/health/PainSigns';
import { shownPlace } from '@/services/pain/draft';
import type { Pain } from '@/types/pain';
import type { SheetStep } from '@/types/painDraft';

import { LockedStep } from './LockedStep';
import { Question } from './Question';
import { ReviewStep } from './ReviewStep';
import { Forewarnings } from './SheetNotices';
import type { StepProps } from './steps';
import type { useSavePain } from './useSavePain';
import type { SheetForm } from './useSheetForm';

interface Props extends Pick<StepProps, 'go'> {
  at: SheetStep;
  /** Unset until the answers make a whole pain. */
  pain?: Pain;
  pains: readonly Pain[];
  form: SheetForm;
  saver: ReturnType<typeof useSavePain>;
  isChanged: boolean;
  onDiscard(): void;
}

export function SheetStepPage({
  at,
  pain,
  pains,
  form,
  saver,
  isChanged,
  go,
  onDiscard,
}: Props) {
  const place = shownPlace(form.values);
  const replaced = form.values.side ? saver.replacedAt(place) : [];
  const notices = <Forewarnings replaced={replaced} isLocked={saver.isLockedAt(place)} />;

  if (pain && at === 'review') {
    const save = (isCorrection: boolean) => {
      form.move({ isCorrection });
      go();
    };
    return (
      <ReviewStep
        pain={pain}
        go={go}
        isChanged={isChanged}
        notices={notices}
        onSave={save}
      />
    );
  }
  if (pain && at === 'signs') {
    // Other answers bring other signs, so the lists then start afresh.
    return (
      <PainSigns
        key={JSON.stringify(pain)}
        {...saver.signsProps(pain)}
        onDone={(signs) => saver.finish(pain, signs)}
      />
    );
  }
  if (pain && at === 'locked') {
    return (
      <LockedStep
        pain={pain}
        onReplace={() => saver.keepOnly(pain)}
        onDiscard={onDiscard}
      />
    );
  }
  const like = pains.find((other) => !replaced.includes(other));
  return <Question step={at} form={form} like={like} notices={notices} go={go} />;
}
