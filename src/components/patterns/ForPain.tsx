import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, EmptyState, Screen } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked, selectPerson } from '@/store/slices/health';
import type { PainNow, Person } from '@/types/person';

export interface AboutPain {
  pain: PainNow;
  person: Person;
}

interface Props {
  painId: string;
  title: string;
  children(about: AboutPain): ReactNode;
}

/** Shows a screen about one pain, unless that pain has gone or something urgent comes first. */
export function ForPain({ painId, title, children }: Props) {
  const navigation = useNavigation();
  const person = useAppSelector(selectPerson);
  const blocked = useAppSelector(selectBlocked);
  const pain = person.pains.find(({ id }) => id === painId);
  if (pain && !blocked) {
    return children({ pain, person });
  }
  return (
    <Screen look="guided" title={title}>
      <Card>
        {blocked ? (
          <EmptyState
            icon="doctor"
            title="Get medical advice first"
            message="Something that you told us needs checking, so we will not guess at the cause."
            action={{ label: 'What to do', onPress: () => navigation.navigate('Doctor') }}
          />
        ) : (
          <EmptyState
            icon="human"
            title="This pain is no longer on your map"
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </Card>
    </Screen>
  );
}
