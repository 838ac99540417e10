import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, EmptyState, Loading, Notice, Screen } from '@/components/common';
import { PausedNotice } from '@/components/health/PausedNotice';
import { Causes } from '@/components/prevention/Causes';
import { ChainCard } from '@/components/prevention/ChainCard';
import { ShareChains } from '@/components/prevention/ShareChains';
import { PreventionGate } from '@/components/progress/PreventionGate';
import { useAppSelector } from '@/hooks/store';
import { useInView } from '@/hooks/useInView';
import { selectUser } from '@/store/slices/account';
import { preventionApi } from '@/store/slices/prevention';

function Plan({ current }: { current: boolean }) {
  const navigation = useNavigation();
  const { data, error, refetch } = preventionApi.usePreventionQuery(
    undefined,
    useInView()
  );
  if (error) {
    return (
      <Notice tint="danger" action={{ label: 'Try again', onPress: refetch }}>
        {error.message}
      </Notice>
    );
  }
  if (!data) {
    return <Loading label="Finding your muscle chains" />;
  }
  const { plan, result } = data;
  if (plan.chains.length === 0) {
    return (
      <EmptyState
        icon="human"
        title="No pain is recorded"
        message="Mark where it has hurt, even if it is mild now, to see which muscles to train."
        action={{
          label: 'Open the pain map',
          onPress: () => navigation.navigate('PainMap', {}),
        }}
      />
    );
  }
  return (
    <>
      {/* New answers start again from the first chain. */}
      <ChainCard key={result?.id} chains={plan.chains} />
      <Causes causes={plan.causes} answers={result?.answers} askable={current} />
      <ShareChains plan={plan} answers={result?.answers} />
    </>
  );
}

function BackInRelief() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice tint="info">
        Your pain went up, so we are back to easing it. Prevention opens again once it has
        eased.
      </Notice>
      <PreventionGate />
      {open ? (
        <Plan current={false} />
      ) : (
        <Button
          variant="outline"
          label="Show my muscle chains"
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}

export function PreventionScreen() {
  const { phase, reliefSince } = useAppSelector(selectUser);
  return (
    <Screen
      title="Prevention"
      help="A muscle chain is a line of muscles that work together. Yours are chosen from every pain you have recorded, and from your answers. They are a way to plan exercise, not a diagnosis."
    >
      {phase === 'prevention' && (
        <>
          <PausedNotice />
          <Plan current />
        </>
      )}
      {phase === 'relief' && (reliefSince ? <BackInRelief /> : <PreventionGate />)}
    </Screen>
  );
}
