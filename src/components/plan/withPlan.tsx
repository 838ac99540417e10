import type { ComponentType } from 'react';

import { Screen } from '@/components/common';
import { usePlan } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import type { PlanStanding } from '@/services/plan/standing';

import { Unread } from './Unread';

export interface PlanProps {
  standing: PlanStanding;
  today: string;
}

/** Makes a screen of a page that needs the plan, and shows the page once that has been read. */
export const withPlan = <Props extends object>(
  title: string,
  Page: ComponentType<Props & PlanProps>
) =>
  function PlanPage(props: Props) {
    const { standing, ...reading } = usePlan();
    const { date } = useToday();
    return standing ? (
      <Page {...props} standing={standing} today={date} />
    ) : (
      <Screen title={title}>
        <Unread {...reading} />
      </Screen>
    );
  };
