import type { ComponentType, ReactNode } from 'react';

import { onDemand } from '@/hooks/onDemand';

import { Loading } from './progress';
import { Screen } from './Screen';

type Load<Props> = () => Promise<ComponentType<Props>>;

/** A component that loads on first use. Unlike React's `lazy`, it outlasts a lost network. */
export function lazyPart<Props extends object>(load: Load<Props>, meanwhile?: ReactNode) {
  const usePart = onDemand(load);
  return function LazyPart(props: Props) {
    const Part = usePart();
    return Part ? <Part {...props} /> : meanwhile;
  };
}

export const lazyScreen = <Props extends object>(load: Load<Props>) =>
  lazyPart(
    load,
    <Screen title="One moment">
      <Loading label="Loading this page" />
    </Screen>
  );
