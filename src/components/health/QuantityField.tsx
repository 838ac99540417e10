import { useState } from 'react';

import { Fill, Inline, Notice, Pill, Text, TextField } from '@/components/common';
import type { Unit } from '@/config/units';
import { deviceCountry } from '@/platform/country';
import { fieldsFor, quantityIn, usualUnit } from '@/services/units/quantity';

interface Props {
  units: Unit[];
  /** In the first unit; NaN while there is none. */
  value: number;
  error?: string;
  onChange(value: number): void;
  onSubmit(): void;
}

/** A weight or a height, in the unit that the person thinks in. */
export function QuantityField({ units, value, error, onChange, onSubmit }: Props) {
  const [unit, setUnit] = useState(() => usualUnit(units, deviceCountry()));
  // Until they type, the fields show the earlier answer in whichever unit is chosen.
  const [typed, setTyped] = useState<string[]>();
  if (!unit) {
    return null;
  }
  const fields = typed ?? fieldsFor(value, unit);

  function enter(texts: string[], chosen: Unit) {
    const own = chosen.parts.map((_, nth) => texts[nth] ?? '');
    setTyped(own);
    onChange(quantityIn(own, chosen, units));
  }

  return (
    <>
      <Inline wrap role="radiogroup" aria-label="Unit">
        {units.map((other) => (
          <Pill
            key={other.name}
            role="radio"
            label={other.name}
            selected={other === unit}
            onPress={() => {
              setUnit(other);
              if (typed) {
                enter(typed, other);
              }
            }}
          />
        ))}
      </Inline>
      <Inline>
        {unit.parts.map(({ label }, nth) => (
          <Fill key={label}>
            <TextField
              label={label}
              value={fields[nth] ?? ''}
              inputMode="decimal"
              maxLength={24}
              onChangeText={(text) =>
                enter(Object.assign([...fields], { [nth]: text }), unit)
              }
              onSubmitEditing={onSubmit}
            />
          </Fill>
        ))}
      </Inline>
      {value > 0 && fields[0] !== String(value) && (
        <Text tone="secondary">{`That is ${Math.round(value)} ${units[0]?.name}.`}</Text>
      )}
      <Notice tint="danger">
        {error && (unit.range ? `Enter ${unit.range}, or choose another unit.` : error)}
      </Notice>
    </>
  );
}
