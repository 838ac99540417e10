import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '@/components/common';
import { PATTERN_WORDS } from '@/config/patterns/words';
import { placeLabel } from '@/services/pain/places';
import { patternsAt } from '@/services/patterns/odds';
import type { PainNow } from '@/types/person';

const nameOf = ({ told }: PainNow) =>
  told && (told === 'other' ? 'Something else' : PATTERN_WORDS[told].clinical);

export function WhatItIs({ pains }: { pains: PainNow[] }) {
  const navigation = useNavigation();
  const nameable = pains.filter((pain) => patternsAt(pain).length > 0);
  return (
    nameable.length > 0 && (
      <Group title="Did they say what it is?">
        {nameable.map((pain) => (
          <Row
            key={pain.id}
            label={placeLabel(pain)}
            value={nameOf(pain) ?? 'Add what they called it'}
            onPress={() => navigation.navigate('ClinicianWord', { painId: pain.id })}
          />
        ))}
      </Group>
    )
  );
}
