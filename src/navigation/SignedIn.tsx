import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { APP_NAME } from '@/constants/messages';
import { useAppSelector } from '@/hooks/store';
import { useHealthWatch } from '@/hooks/useHealthWatch';
import { AccountContext, type AccountControls } from '@/hooks/useAccount';
import { followSystemBack } from '@/platform/systemBack';
import { deleteAllData, type OpenAccount } from '@/store/auth';
import { refreshCatalogue } from '@/store/slices/catalogue';
import { selectQuestionnaireDone } from '@/store/slices/health';
import { refreshUnlock } from '@/store/slices/unlock';
import { useColours } from '@/theme';

import { RootStack } from './RootStack';
import type { Relaunch } from './types';

const Navigation = createStaticNavigation(RootStack);
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

function Routes() {
  useHealthWatch();
  const { page } = useColours();
  const [first] = useState(
    useAppSelector(selectQuestionnaireDone) ? 'Tabs' : 'Questionnaire'
  );

  const navigation = useNavigationContainerRef<ParamListBase>();
  useEffect(() => followSystemBack(navigation), [navigation]);

  return (
    <Navigation
      ref={navigation}
      initialState={{ routes: [{ name: first }] }}
      documentTitle={DOCUMENT_TITLE}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    />
  );
}

export function SignedIn({
  account,
  relaunch,
}: {
  account: OpenAccount;
  relaunch: Relaunch;
}) {
  const controls = useMemo(
    (): AccountControls => ({
      signOut: () => account.signOut().then(() => relaunch()),
      replaceData: (lay) => account.replaceData(lay).then(() => relaunch()),
      // With the account closed first, a deletion that fails leaves no half-working app.
      deleteAllData: () => account.close().then(() => relaunch(deleteAllData)),
    }),
    [account, relaunch]
  );

  useEffect(() => {
    // Offline, these fail and the app carries on with what it has.
    const refresh = () =>
      Promise.allSettled([
        account.renewToken(),
        account.store.dispatch(refreshUnlock()),
        account.store.dispatch(refreshCatalogue()),
      ]);
    void refresh();
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh()
    );
    return () => listener.remove();
  }, [account]);

  return (
    <Provider store={account.store}>
      <AccountContext value={controls}>
        <Routes />
      </AccountContext>
    </Provider>
  );
}
