import { useNavigation } from '@react-navigation/native';

import { Group, Row, Screen } from '@/components/common';
import { QUESTIONS } from '@/config/health/questions';
import { DEEPER_GROUPS, QUESTIONNAIRE } from '@/config/health/steps';
import { useAppSelector } from '@/hooks/store';
import { answerLabel, stepsFor } from '@/services/health/questionnaire';
import { isWarning } from '@/services/health/record/causes';
import { selectAnswers } from '@/store/slices/health';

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
  const answers = useAppSelector(selectAnswers);
  return (
    <Screen
      title="Your answers"
      help="Tap an answer to change it. Your measures and exercises follow your newest answers."
    >
      {SECTIONS.map(({ title, steps }, index) => {
        const ids = stepsFor(answers, steps).flatMap(({ questions }) => questions);
        const untouched = index > 1 && ids.every((id) => answers[id] === undefined);
        return untouched ? null : (
          <Group key={title} title={title}>
            {ids.map((id) => {
              const value = answers[id];
              return (
                <Row
                  key={id}
                  label={QUESTIONS[id].label}
                  value={
                    value === undefined ? 'Not answered yet' : answerLabel(id, value)
                  }
                  onPress={() => navigation.navigate('Question', { ids: [id] })}
                />
              );
            })}
          </Group>
        );
      })}
    </Screen>
  );
}
