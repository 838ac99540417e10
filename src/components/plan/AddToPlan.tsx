import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, Notice, Pill } from '@/components/common';
import { usePlan } from '@/hooks/usePlan';
import { habitFor } from '@/services/plan/habits';
import { addHabit } from '@/store/slices/plan/habits';
import { MAX_HABITS, type Offer } from '@/types/plan';

import { usePlanAction } from './usePlanAction';

/** Adds a home measure to the plan, and then leads to the plan. `small` is for the foot of a card. */
export function AddToPlan({ offer, small }: { offer: Offer; small?: boolean }) {
  const navigation = useNavigation();
  const { standing } = usePlan();
  const { save, error } = usePlanAction();
  const [makingRoom, setMakingRoom] = useState(false);
  if (!standing || standing.paused) {
    return null;
  }
  const { habits } = standing;
  const Control = small ? Pill : Button;

  function add(inPlaceOf?: string) {
    setMakingRoom(false);
    save(addHabit(offer, inPlaceOf));
  }

  const action = habitFor(standing, offer)
    ? ({
        label: 'In your plan',
        icon: 'check',
        onPress: () => navigation.navigate('Plan'),
      } as const)
    : {
        label: 'Add to my plan',
        onPress: () => (habits.length < MAX_HABITS ? add() : setMakingRoom(true)),
      };
  return (
    <>
      <Control {...action} spokenLabel={`${action.label}: ${offer.label}`} />
      {error && (
        <View style={styles.wide}>
          <Notice tint="danger">{error}</Notice>
        </View>
      )}
      {makingRoom && (
        <Dialog
          title="Your plan holds three things"
          message={`Which should make room for “${offer.label}”?`}
          onClose={() => setMakingRoom(false)}
        >
          {habits.map(({ id, label }) => (
            <Button key={id} variant="outline" label={label} onPress={() => add(id)} />
          ))}
          <Button
            variant="link"
            label="Keep my plan as it is"
            onPress={() => setMakingRoom(false)}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wide: { width: '100%' } });
