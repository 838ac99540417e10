import { Inline, Pill, Prompt } from '@/components/common';
import { bestView } from '@/services/figure/areas';
import { jointOf, sidesOf } from '@/services/pain/places';
import type { Side } from '@/types/region';

import type { StepProps } from './steps';
import type { SheetForm } from './useSheetForm';

const SIDE_LABELS: Record<Side, string> = {
  left: 'Left',
  right: 'Right',
  both: 'Both',
  centre: 'Middle',
};

export function SideChooser({ form, go }: { form: SheetForm } & Pick<StepProps, 'go'>) {
  const { values, position, change, move } = form;
  const { regionCode, allOver } = values;
  const sides = sidesOf(regionCode);

  function choose(side: Side) {
    change({ side });
    move({ point: undefined, view: bestView([{ regionCode, side }], position.view) });
    // A sentence may have left only the side open.
    if (position.route && !values.side && values.painType) {
      go();
    }
  }

  return (
    sides.length > 1 && (
      <>
        {!values.side && <Prompt question="Which side is it on?" />}
        <Inline gap="xs" wrap>
          <Inline role="radiogroup" aria-label="Side" gap="xs" wrap style={SIDES}>
            {sides.map((side) => (
              <Pill
                key={side}
                role="radio"
                label={SIDE_LABELS[side]}
                selected={side === values.side}
                onPress={() => choose(side)}
              />
            ))}
          </Inline>
          {jointOf(regionCode) && (
            <Pill
              role="checkbox"
              label="All over"
              selected={allOver}
              onPress={() => change({ allOver: !allOver })}
            />
          )}
        </Inline>
      </>
    )
  );
}

const SIDES = { flexGrow: 1, flexShrink: 1 };
