import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement } from 'react';

import { lazyScreen } from '@/components/common/lazy';
import { AnswersScreen } from '@/screens/AnswersScreen';
import { CauseQuestionsScreen } from '@/screens/CauseQuestionsScreen';
import { CheckInScreen } from '@/screens/CheckInScreen';
import { DoctorScreen } from '@/screens/DoctorScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { PainMapScreen } from '@/screens/PainMapScreen';
import { PlayerScreen } from '@/screens/PlayerScreen';
import { PreviewScreen } from '@/screens/PreviewScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { QuestionnaireScreen } from '@/screens/QuestionnaireScreen';
import { QuestionScreen } from '@/screens/QuestionScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { UnlockScreen } from '@/screens/UnlockScreen';

import { guardLateActions } from './lateActions';
import { StackLayout } from './StackLayout';
import { Tabs } from './Tabs';

const patternScreens = () =>
  import(/* webpackChunkName: "patterns" */ '@/screens/patterns');
const planScreens = () => import(/* webpackChunkName: "plan" */ '@/screens/plan');

/** Each screen declares its own params, with `StaticScreenProps`. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: (props) => createElement(StackLayout, props),
  UNSTABLE_router: guardLateActions,
  screens: {
    Tabs,
    Answers: AnswersScreen,
    BadDay: lazyScreen(
      async () =>
        (await import(/* webpackChunkName: "diary" */ '@/screens/BadDayScreen'))
          .BadDayScreen
    ),
    CauseQuestions: CauseQuestionsScreen,
    CheckIn: CheckInScreen,
    ClinicianWord: lazyScreen(async () => (await patternScreens()).ClinicianWordScreen),
    Compare: lazyScreen(
      async () =>
        (await import(/* webpackChunkName: "diary" */ '@/screens/CompareScreen'))
          .CompareScreen
    ),
    Doctor: DoctorScreen,
    Entry: lazyScreen(
      async () =>
        (await import(/* webpackChunkName: "diary" */ '@/screens/EntryScreen'))
          .EntryScreen
    ),
    Feedback: FeedbackScreen,
    Goal: lazyScreen(async () => (await planScreens()).GoalScreen),
    History: lazyScreen(
      async () =>
        (await import(/* webpackChunkName: "diary" */ '@/screens/HistoryScreen'))
          .HistoryScreen
    ),
    Measures: lazyScreen(async () => (await planScreens()).MeasuresScreen),
    OpenBackup: lazyScreen(
      async () => (await import('@/screens/OpenBackupScreen')).OpenBackupScreen
    ),
    // From iOS 26 a swipe anywhere would go back. Here it turns the body.
    PainMap: { screen: PainMapScreen, options: { fullScreenGestureEnabled: false } },
    PainRelief: lazyScreen(async () => (await patternScreens()).PainReliefScreen),
    Pattern: lazyScreen(async () => (await patternScreens()).PatternScreen),
    PatternQuestions: lazyScreen(
      async () => (await patternScreens()).PatternQuestionsScreen
    ),
    Plan: lazyScreen(async () => (await planScreens()).PlanScreen),
    Player: PlayerScreen,
    Preview: PreviewScreen,
    Privacy: PrivacyScreen,
    Question: QuestionScreen,
    Questionnaire: QuestionnaireScreen,
    QuickScore: lazyScreen(
      async () =>
        (await import(/* webpackChunkName: "diary" */ '@/screens/QuickScoreScreen'))
          .QuickScoreScreen
    ),
    Report: lazyScreen(async () => (await import('@/screens/ReportScreen')).ReportScreen),
    SaveBackup: lazyScreen(
      async () => (await import('@/screens/SaveBackupScreen')).SaveBackupScreen
    ),
    Settings: SettingsScreen,
    Unlock: UnlockScreen,
    Visit: lazyScreen(async () => (await planScreens()).VisitScreen),
    VisitDone: lazyScreen(async () => (await planScreens()).VisitDoneScreen),
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
