import { StackActions, useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';

import { Group, Notice, Row } from '@/components/common';
import { PATTERN_WORDS } from '@/config/patterns/words';
import { useAppDispatch } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import type { FittedAdvice } from '@/services/patterns/advice';
import { nextFollowUp, withFollowUps } from '@/services/patterns/questions';
import { leadingPattern, runnerUp } from '@/services/patterns/rank';
import { savePatternFacts } from '@/store/slices/patterns';

import type { AboutPain } from './ForPain';

/** The ways on from a pain's pattern. */
export function MoreRows({ pain, person, link }: AboutPain & Pick<FittedAdvice, 'link'>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const saving = useAction();
  const opening = useAction('The page could not be opened on this device.');
  const painId = pain.id;
  const instead = runnerUp(pain, person);

  async function answerAgain() {
    await dispatch(savePatternFacts(painId, { followUps: {} }));
    if (nextFollowUp(...withFollowUps({}, pain, person))) {
      navigation.navigate('PatternQuestions', { painId });
    }
  }

  return (
    <>
      <Group>
        {instead && (
          <Row
            label={leadingPattern(pain, person) ? 'It could also be' : 'The nearest fit'}
            value={PATTERN_WORDS[instead].name}
            onPress={() =>
              navigation.dispatch(StackActions.push('Pattern', { painId, instead }))
            }
          />
        )}
        <Row
          label="Pain relief"
          value="What may suit you, and what to avoid"
          onPress={() => navigation.navigate('PainRelief', { painId })}
        />
        <Row
          label={
            pain.told ? 'Change what the clinician said' : 'Add what a clinician said'
          }
          onPress={() => navigation.navigate('ClinicianWord', { painId })}
        />
        {!pain.told && Object.keys(pain.followUps ?? {}).length > 0 && (
          <Row
            label="Answer the questions again"
            onPress={() => saving.run(answerAgain)}
          />
        )}
        {link && (
          <Row
            label="Read more online"
            value={link.label}
            onPress={() => opening.run(() => Linking.openURL(link.url))}
          />
        )}
      </Group>
      <Notice tint="danger">{saving.error ?? opening.error}</Notice>
    </>
  );
}
