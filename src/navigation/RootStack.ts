import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement } from 'react';

import { lazyScreen } from '@/components/common/lazy';
import { CheckInScreen } from '@/screens/CheckInScreen';
import { DoctorScreen } from '@/screens/DoctorScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { QuestionnaireScreen } from '@/screens/QuestionnaireScreen';
import { QuestionScreen } from '@/screens/QuestionScreen';

import { laterScreens, mapScreen, patternScreens, planScreens } from './chunks';
import { guardLateActions } from './lateActions';
import { StackLayout } from './StackLayout';
import { Tabs } from './Tabs';

/** Each screen declares its own params, with `StaticScreenProps`. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: (props) => createElement(StackLayout, props),
  UNSTABLE_router: guardLateActions,
  screens: {
    Tabs,
    Answers: lazyScreen(async () => (await laterScreens()).AnswersScreen),
    BadDay: lazyScreen(async () => (await laterScreens()).BadDayScreen),
    CauseQuestions: lazyScreen(async () => (await laterScreens()).CauseQuestionsScreen),
    CheckIn: CheckInScreen,
    ClinicianWord: lazyScreen(async () => (await patternScreens()).ClinicianWordScreen),
    Compare: lazyScreen(async () => (await laterScreens()).CompareScreen),
    Doctor: DoctorScreen,
    Entry: lazyScreen(async () => (await laterScreens()).EntryScreen),
    Feedback: lazyScreen(async () => (await laterScreens()).FeedbackScreen),
    Goal: lazyScreen(async () => (await planScreens()).GoalScreen),
    History: lazyScreen(async () => (await laterScreens()).HistoryScreen),
    Measures: lazyScreen(async () => (await planScreens()).MeasuresScreen),
    OpenBackup: lazyScreen(
      async () => (await import('@/screens/OpenBackupScreen')).OpenBackupScreen
    ),
    // From iOS 26 a swipe anywhere would go back. Here it turns the body.
    PainMap: {
      screen: lazyScreen(async () => (await mapScreen()).PainMapScreen),
      options: { fullScreenGestureEnabled: false },
    },
    PainRelief: lazyScreen(async () => (await patternScreens()).PainReliefScreen),
    Pattern: lazyScreen(async () => (await patternScreens()).PatternScreen),
    PatternQuestions: lazyScreen(
      async () => (await patternScreens()).PatternQuestionsScreen
    ),
    Plan: lazyScreen(async () => (await planScreens()).PlanScreen),
    Player: lazyScreen(async () => (await laterScreens()).PlayerScreen),
    Preview: lazyScreen(async () => (await laterScreens()).PreviewScreen),
    Privacy: PrivacyScreen,
    Question: QuestionScreen,
    Questionnaire: QuestionnaireScreen,
    QuickScore: lazyScreen(async () => (await laterScreens()).QuickScoreScreen),
    Report: lazyScreen(async () => (await laterScreens()).ReportScreen),
    SaveBackup: lazyScreen(
      async () => (await import('@/screens/SaveBackupScreen')).SaveBackupScreen
    ),
    Settings: lazyScreen(async () => (await laterScreens()).SettingsScreen),
    Unlock: lazyScreen(async () => (await laterScreens()).UnlockScreen),
    Visit: lazyScreen(async () => (await planScreens()).VisitScreen),
    VisitDone: lazyScreen(async () => (await planScreens()).VisitDoneScreen),
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
