import { useNavigation } from '@react-navigation/native';

import { Button, Card, Inline, Text } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { usePlan } from '@/hooks/usePlan';
import { blocks } from '@/services/health/urgency';
import { selectMeasures } from '@/store/slices/health';
import { countOf, uncapitalise } from '@/utils/text';

import { EmergencyCall } from './EmergencyCall';
import { InDoubt } from './InDoubt';
import { stripOf } from './strips';

const ALL_CLEAR = {
  tint: 'go',
  icon: 'shield-check-outline',
  label: 'Your measures',
} as const;

/** The first measure, and the way to the rest. */
export function TopMeasure() {
  const navigation = useNavigation();
  const fromRules = useAppSelector(selectMeasures);
  const measures = usePlan().standing?.measures ?? fromRules;
  const [top] = measures;
  const openDoctor = () => navigation.navigate('Doctor');
  const seeAll = (
    <Button
      variant="link"
      label="See measures"
      onPress={() => navigation.navigate('Measures')}
    />
  );

  if (top && blocks(top.urgency)) {
    return (
      <>
        <InDoubt />
        <Card strip={stripOf(top)}>
          <Text variant="section" heading={2}>
            {top.title}
          </Text>
          <Text>{top.reason}</Text>
          <EmergencyCall />
          <Button variant="outline" label="Why exercise is paused" onPress={openDoctor} />
          <Inline wrap gap="xl">
            {top.visit === 'urgent-care' && (
              <Button variant="link" label="I have been seen" onPress={openDoctor} />
            )}
            {seeAll}
          </Inline>
        </Card>
      </>
    );
  }
  return (
    <Card strip={ALL_CLEAR}>
      <Text variant="section" heading={2}>
        {top
          ? `${countOf(measures.length, 'thing')} that may help`
          : 'Nothing extra to do just now'}
      </Text>
      {top && <Text>First: {uncapitalise(top.title)}.</Text>}
      <Inline>{seeAll}</Inline>
    </Card>
  );
}
