import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Group, Row, Screen } from '@/components/common';
import { ConfirmDelete } from '@/components/common/ConfirmDelete';
import { QUESTIONS } from '@/config/health/questions';
import { WHEN_NEEDED_QUESTIONS } from '@/config/health/questions/whenNeeded';
import { DEEPER_GROUPS, QUESTIONNAIRE, single } from '@/config/health/steps';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { answerLabel, stepsFor } from '@/services/health/questionnaire';
import { isWarning } from '@/services/health/record/causes';
import { saveAnswers, selectRecord } from '@/store/slices/health';
import type { AnswerId } from '@/types/health';
import { keysOf } from '@/utils/collections';
import { dateWords } from '@/utils/dates';

const WARNING_STEPS = QUESTIONNAIRE.filter(({ questions }) => questions.some(isWarning));

const SECTIONS = [
  { title: 'Warning signs', steps: WARNING_STEPS },
  {
    title: 'About you',
    steps: QUESTIONNAIRE.filter((step) => !WARNING_STEPS.includes(step)),
  },
  ...DEEPER_GROUPS,
];

export function AnswersScreen() {
  const navigation = useNavigation();
  const { answers, answeredAt } = useAppSelector(selectRecord);
  const dispatch = useAppDispatch();
  const [deleting, setDeleting] = useState<AnswerId[]>();
  const askedLater = keysOf(WHEN_NEEDED_QUESTIONS).filter((id) => id in answers);
  const sections = [
    ...SECTIONS,
    { title: 'Asked when it mattered', steps: askedLater.map(single) },
  ];
  const close = () => setDeleting(undefined);
  return (
    <Screen
      title="Your answers"
      help="Tap an answer to change it. Your measures and exercises follow your newest answers."
    >
      {sections.map(({ title, steps }, index) => {
        const ids = stepsFor(answers, steps).flatMap(({ questions }) => questions);
        const untouched = index > 1 && ids.every((id) => answers[id] === undefined);
        return untouched ? null : (
          <Group key={title} title={title}>
            {ids.map((id) => {
              const [value, at] = [answers[id], answeredAt[id]];
              const when =
                value === true && at && isWarning(id) ? `, on ${dateWords(at)}` : '';
              return (
                <Row
                  key={id}
                  label={QUESTIONS[id].label}
                  value={
                    value === undefined
                      ? 'Not answered yet'
                      : answerLabel(id, value) + when
                  }
                  onPress={() => navigation.navigate('Question', { ids: [id] })}
                />
              );
            })}
            {index > 1 && (
              <Row
                icon="delete-outline"
                label="Delete these answers"
                onPress={() => setDeleting(ids)}
              />
            )}
          </Group>
        );
      })}
      {deleting && (
        <ConfirmDelete
          title="Delete these answers?"
          message="You can give them again later. Any advice to see a doctor stays."
          label="Delete"
          onDelete={() =>
            dispatch(
              saveAnswers(Object.fromEntries(deleting.map((id) => [id, undefined])))
            ).then(close)
          }
          onClose={close}
        />
      )}
    </Screen>
  );
}
