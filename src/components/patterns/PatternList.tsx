import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import {
  Card,
  Fill,
  Icon,
  Inline,
  Pill,
  Stack,
  Text,
  Touchable,
} from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { isQuiet } from '@/services/health/agreement';
import { placeLabel } from '@/services/pain/places';
import { headlineOf } from '@/services/patterns/headline';
import { patternsAt } from '@/services/patterns/odds';
import { nextFollowUp } from '@/services/patterns/questions';
import { leadingPattern } from '@/services/patterns/rank';
import { selectBlocked, selectPerson } from '@/store/slices/health';

import type { AboutPain } from './ForPain';

const STRIP = { tint: 'info', icon: 'magnify', label: 'What it may be' } as const;

function Summary({ pain, person }: AboutPain) {
  const navigation = useNavigation();
  const id = leadingPattern(pain, person);
  const { lead, name } = headlineOf(id, pain);
  const place = placeLabel(pain);
  const params = { painId: pain.id };
  return (
    <Stack gap="s">
      <Touchable onPress={() => navigation.navigate('Pattern', params)}>
        <Inline>
          <Fill>
            <Text tone="secondary">
              {place}. {lead}:
            </Text>
            <Text variant="section">{name}</Text>
            {pain.told !== 'other' && (
              <Text variant="strong" tone="brand">
                See what helps
              </Text>
            )}
          </Fill>
          <Icon name="chevron-right" />
        </Inline>
      </Touchable>
      {nextFollowUp(pain, person) && (
        <Inline>
          <Pill
            label="Narrow it down"
            spokenLabel={`Narrow it down: ${place}`}
            onPress={() => navigation.navigate('PatternQuestions', params)}
          />
        </Inline>
      )}
    </Stack>
  );
}

/** What each pain may be. It is hidden beside anything urgent. */
export function PatternList() {
  const person = useAppSelector(selectPerson);
  const blocked = useAppSelector(selectBlocked);
  const pains = person.pains.filter(
    (pain) => patternsAt(pain).length > 0 && !isQuiet(pain)
  );
  if (blocked || pains.length === 0) {
    return null;
  }
  return (
    <Card strip={STRIP}>
      {pains.map((pain, index) => (
        <Fragment key={pain.id}>
          {index > 0 && <Divider />}
          <Summary pain={pain} person={person} />
        </Fragment>
      ))}
      {pains.some(({ told }) => !told) && (
        <Text variant="caption" tone="secondary">
          Only an examination can tell for sure.
        </Text>
      )}
    </Card>
  );
}
