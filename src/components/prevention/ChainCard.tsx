import { useState } from 'react';
import { View } from 'react-native';

import { Card, DrawingView, Inline, Pill, Stack, Text } from '@/components/common';
import { drawChain } from '@/services/prevention/diagram';
import { useColours } from '@/theme';
import type { MuscleChain } from '@/types/chain';
import type { RankedChain } from '@/types/prevention';
import { listOf, uncapitalise } from '@/utils/text';

const EVIDENCE: Record<MuscleChain['evidence']['strength'], string> = {
  good: 'Good evidence for this chain.',
  partial: 'Some evidence for this chain.',
  model: 'A working model.',
};

function Diagram({ chain }: { chain: MuscleChain }) {
  const [width, setWidth] = useState(320);
  const muscles = listOf(chain.muscles.map(({ name }) => uncapitalise(name)));
  return (
    // A hidden tab measures 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <DrawingView
        drawing={drawChain(chain, useColours(), width)}
        label={`Muscle chains: ${chain.name}, from the front and the back. It marks: ${muscles}.`}
      />
    </View>
  );
}

/** One chain at a time, as three on one figure could not be told apart. */
export function ChainCard({ chains }: { chains: RankedChain[] }) {
  const [pickedId, setPickedId] = useState<string>();
  const picked = chains.find(({ chain }) => chain.id === pickedId) ?? chains[0];
  if (!picked) {
    return null;
  }
  const { chain, reasons } = picked;
  const rank = picked === chains[0] ? 'Train this first' : 'Also worth training';
  return (
    <>
      {chains.length > 1 && (
        <Inline wrap role="radiogroup" aria-label="Your muscle chains">
          {chains.map((ranked) => (
            <Pill
              key={ranked.chain.id}
              role="radio"
              label={ranked.chain.name}
              selected={ranked === picked}
              onPress={() => setPickedId(ranked.chain.id)}
            />
          ))}
        </Inline>
      )}
      <Card strip={{ tint: 'caution', icon: 'link-variant', label: rank }}>
        <Stack gap="xs">
          <Text variant="section" heading={2}>
            {chain.name}
          </Text>
          <Text>{chain.job}</Text>
        </Stack>
        <Diagram chain={chain} />
        <Stack gap="xs">
          {chain.muscles.map(({ key, name, clinical }, index) => (
            <Text key={key}>
              {`${index + 1}. ${name} `}
              <Text variant="caption" tone="secondary">{`(${clinical})`}</Text>
            </Text>
          ))}
        </Stack>
        <Stack gap="xs">
          <Text variant="strong" heading={3}>
            Why this chain
          </Text>
          <Text>{reasons.join(' ')}</Text>
        </Stack>
        <Text variant="caption" tone="secondary">
          {`${EVIDENCE[chain.evidence.strength]} ${chain.evidence.note}`}
        </Text>
      </Card>
    </>
  );
}
