import type { NavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { TapShield } from '@/components/common/TapShield';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useReminder } from '@/hooks/useReminder';
import { useAccount } from '@/hooks/useAccount';
import { selectMustSignOut, tokenRefused } from '@/store/slices/account';
import { selectUrgency } from '@/store/slices/health';

/** A 401 must not take away a warning, or questions that may lead to one. */
const SAFETY_ROUTES = ['CheckIn', 'Doctor', 'Question'];

/** What holds for every screen of the stack. */
export function StackLayout(props: { state: NavigationState; children: ReactNode }) {
  useReminder();
  const dispatch = useAppDispatch();
  const { signOut } = useAccount();
  const route = props.state.routes[props.state.index];
  const isWarning =
    useAppSelector(selectUrgency) === 'emergency' ||
    SAFETY_ROUTES.includes(route?.name ?? '');
  const mustSignOut = useAppSelector(selectMustSignOut) && !isWarning;

  useEffect(() => {
    if (mustSignOut) {
      // If it fails, the app works on as it does offline, until the next 401.
      signOut().catch(() => dispatch(tokenRefused(false)));
    }
  }, [dispatch, mustSignOut, signOut]);

  return (
    <>
      {props.children}
      {/* The second half of a double tap would land on the new screen. */}
      <TapShield key={route?.key} />
    </>
  );
}
