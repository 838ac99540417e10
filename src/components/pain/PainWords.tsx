import { View } from 'react-native';

import { Stack, Text } from '@/components/common';
import { descriptorOf } from '@/services/pain/descriptors';
import { placeKey, placeLabel } from '@/services/pain/places';
import { painDetails, painSummary } from '@/services/pain/words';
import type { Pain } from '@/types/pain';

interface Props {
  pains: readonly Pain[];
  /** Adds all that was said, and the words and code that a clinician would use. */
  full?: boolean;
}

export function PainWords({ pains, full }: Props) {
  return (
    <Stack>
      {pains.map((pain) => {
        const { label, clinicalLabel, icdCode } = descriptorOf(pain);
        const clinical = {
          label: 'In clinical words',
          value: `${clinicalLabel} (ICD-10 ${icdCode})`,
        };
        return (
          <View key={placeKey(pain)}>
            <Text variant="label">{full ? label : placeLabel(pain)}</Text>
            <Text tone="secondary">{painSummary(pain)}</Text>
            {full &&
              [...painDetails(pain), clinical].map((detail) => (
                <Text
                  key={detail.label}
                  tone="secondary"
                >{`${detail.label}: ${detail.value}`}</Text>
              ))}
          </View>
        );
      })}
    </Stack>
  );
}
