import type { ReactNode } from 'react';

import { stepAfter } from '@/services/pain/draft';
import type { Pain } from '@/types/pain';
import type { SheetStep } from '@/types/painDraft';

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
  /** Shown with the place. */
  notices?: ReactNode;
}

/** The steps that describe a pain. Saving it is left to the sheet. */
export function Question({ step, form, like, notices, go }: Props) {
  const { control, values, position, change, move } = form;
  const props = { values, change, go };
  switch (step) {
    case 'type':
      return (
        <TypeStep {...props}>
          {notices}
          <SideChooser form={form} go={go} />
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
