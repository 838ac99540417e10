import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';

import { QuestionFlow } from '@/components/health/QuestionFlow';
import { single } from '@/config/health/steps';
import type { AnswerId } from '@/types/health';
import type { Step } from '@/types/question';

type Props = StaticScreenProps<
  | { ids: AnswerId[] }
  | {
      steps: Step[];
      /** A flag was raised just before, and is shown after the questions. */
      flagged?: boolean;
    }
>;

/** Asks a few questions by themselves: one to change, follow-ups or an optional group. */
export function QuestionScreen({ route: { params } }: Props) {
  const navigation = useNavigation();
  return (
    <QuestionFlow
      title="Your health"
      steps={'ids' in params ? params.ids.map(single) : params.steps}
      onDone={(flagged) =>
        navigation.dispatch(
          flagged || ('flagged' in params && params.flagged)
            ? StackActions.popTo('Doctor')
            : StackActions.pop()
        )
      }
    />
  );
}
