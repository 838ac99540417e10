import { Notice } from '@/components/common';
import { stepAfter } from '@/services/pain/draft';
import { chipLabel } from '@/services/pain/words';
import type { Pain } from '@/types/pain';
import type { SheetStep } from '@/types/painDraft';
import { listOf } from '@/utils/text';

import { DepthStep, DurationStep, IntensityStep } from './basicSteps';
import { DetailsStep } from './DetailsStep';
import { SideChooser } from './SideChooser';
import type { StepProps } from './steps';
import { TravelStep } from './TravelStep';
import { TriggersStep } from './TriggersStep';
import { TypeStep } from './TypeStep';
import type { SheetForm } from './useSheetForm';

interface Props extends Pick<StepProps, 'go'> {
  step: SheetStep;
  form: SheetForm;
  /** Another pain on the map, whose answers are offered. */
  like?: Pain;
  /** The saved pains that this one would take the place of. */
  replaced?: readonly Pain[];
}

/** The steps that describe a pain. Saving it is left to the sheet. */
export function Question({ step, form, like, replaced = [], go }: Props) {
  const { control, values, position, change, move } = form;
  const props = { values, change, go };
  switch (step) {
    case 'type':
      return (
        <TypeStep {...props}>
          <SideChooser form={form} />
          <Notice tint="info">
            {replaced.length > 0 &&
              `This will replace ${listOf(replaced.map(chipLabel))}.`}
          </Notice>
        </TypeStep>
      );
    case 'intensity':
      return <IntensityStep {...props} />;
    case 'depth':
      return (
        <DepthStep
          {...props}
          like={like}
          pastDuration={stepAfter({ ...position, step: 'duration' })}
        />
      );
    case 'duration':
      return <DurationStep {...props} like={like} />;
    case 'triggers':
      return (
        <TriggersStep
          {...props}
          typed={position.typedTrigger}
          onType={(typedTrigger) => move({ typedTrigger })}
        />
      );
    case 'details':
      return <DetailsStep {...props} control={control} />;
    case 'travel':
      return <TravelStep {...props} />;
    default:
      return null;
  }
}
