import type { ReactNode } from 'react';

import { Button, Group, Prompt, Row, SheetPage } from '@/components/common';
import { DEPTH_WORDS } from '@/config/painWords';
import { descriptorOf } from '@/services/pain/descriptors';
import { durationPhrase } from '@/services/pain/duration';
import { intensityLabel, painDetails, triggerLabel } from '@/services/pain/words';
import type { Pain } from '@/types/pain';
import { capitalise } from '@/utils/text';

import type { StepProps } from './steps';

interface Props extends Pick<StepProps, 'go'> {
  pain: Pain;
  /** It differs from the saved pain, which is either news or a correction. */
  isChanged: boolean;
  notices: ReactNode;
  onSave(isCorrection: boolean): void;
}

/** The whole pain, where each answer can be changed by itself. */
export function ReviewStep({ pain, go, isChanged, notices, onSave }: Props) {
  const details = painDetails({ ...pain, triggers: [] }).map(
    ({ label, value }) => `${label}: ${value}`
  );
  return (
    <SheetPage
      footer={
        <>
          <Button
            label={isChanged ? 'Save: it has changed' : 'Save'}
            onPress={() => onSave(false)}
          />
          {isChanged && (
            <Button
              variant="link"
              label="Save: I made a mistake before"
              onPress={() => onSave(true)}
            />
          )}
        </>
      }
    >
      <Prompt question="Is this right?" hint="Tap what you want to change." />
      {notices}
      <Group>
        <Row
          label="Place and feel"
          value={descriptorOf(pain).label}
          onPress={() => go('type')}
        />
        <Row
          label="Strength"
          value={`${pain.intensity} of 10, ${intensityLabel(
            pain.intensity
          ).toLowerCase()}`}
          onPress={() => go('intensity')}
        />
        <Row
          label="Depth"
          value={DEPTH_WORDS[pain.depth].label}
          onPress={() => go('depth')}
        />
        <Row
          label="How long"
          value={capitalise(durationPhrase(pain))}
          onPress={() => go('duration')}
        />
        <Row
          label="Worse with"
          value={pain.triggers.map(triggerLabel).join('; ') || 'Nothing special'}
          onPress={() => go('triggers')}
        />
        <Row
          label="More detail"
          value={details.join('\n') || 'None'}
          onPress={() => go('details')}
        />
      </Group>
    </SheetPage>
  );
}
