import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Button, Card, Notice, Text } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { useInView } from '@/hooks/useInView';
import { CRITERIA } from '@/services/prevention/criteria';
import { selectPhase, selectUnlocked } from '@/store/slices/account';
import { selectBlocked } from '@/store/slices/health';
import {
  moveToPrevention,
  selectCountedSince,
  selectReadiness,
  useSessionsDoneQuery,
} from '@/store/slices/progress';

import { StillNeeded } from './StillNeeded';

function Invitation() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const unlocked = useAppSelector(selectUnlocked);
  const { run, busy, error } = useAction();

  async function confirm() {
    if (unlocked) {
      await dispatch(moveToPrevention());
      navigation.navigate('Tabs', { screen: 'Prevention' });
    } else {
      navigation.navigate('Unlock', { reason: 'prevention' });
    }
  }

  return (
    <Card strip={{ tint: 'go', icon: 'shield-check', label: 'Your next step' }}>
      <Text variant="section" heading={2}>
        Your pain has eased
      </Text>
      <Text>
        {`Your last ${CRITERIA.scores} pain scores average ${CRITERIA.highestAverage} or less. Now see which muscles to train, to help it stay that way. You keep your exercises.`}
      </Text>
      <Notice tint="danger">{error}</Notice>
      <Button
        tone="go"
        label="Move to prevention"
        busy={busy}
        onPress={() => run(confirm)}
      />
    </Card>
  );
}

/**
 * What prevention still needs, or the card that moves there. Nothing once it is reached.
 * The card goes above any `children`, and what is still needed goes below them.
 */
export function PreventionGate({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  const inRelief = useAppSelector(selectPhase) === 'relief';
  const blocked = useAppSelector(selectBlocked);
  const since = useAppSelector(selectCountedSince);
  const { data: done, error, refetch } = useSessionsDoneQuery(since, useInView());
  const readiness = useAppSelector(
    (state) =>
      inRelief && !blocked && done !== undefined ? selectReadiness(state, done) : null,
    shallowEqual
  );
  return (
    <>
      {readiness?.ready && <Invitation />}
      {children}
      {readiness && !readiness.ready && <StillNeeded readiness={readiness} />}
      <Notice action={{ label: 'See why', onPress: () => navigation.navigate('Doctor') }}>
        {inRelief && blocked && 'Prevention has to wait while your exercises are paused.'}
      </Notice>
      <Notice tint="danger" action={{ label: 'Try again', onPress: refetch }}>
        {inRelief && error?.message}
      </Notice>
    </>
  );
}
