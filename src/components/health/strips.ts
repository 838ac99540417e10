import type { IconName } from '@/components/common';
import { URGENCY_WORDS } from '@/config/health/urgency';
import type { Tint } from '@/constants/colours';
import { isWarning } from '@/services/health/card';
import type { Measure, Urgency } from '@/types/finding';

const LOOKS: Record<Urgency, { tint: Tint; icon: IconName }> = {
  emergency: { tint: 'danger', icon: 'ambulance' },
  today: { tint: 'danger', icon: 'alert-circle-outline' },
  'this-week': { tint: 'danger', icon: 'doctor' },
  routine: { tint: 'caution', icon: 'calendar-outline' },
  'self-care': { tint: 'go', icon: 'home-heart' },
};

const TAKE_CARE = { tint: 'caution', icon: 'pill', label: 'Take care' } as const;

/** The band across the top of a measure's card. */
export const stripOf = (measure: Measure) =>
  isWarning(measure)
    ? TAKE_CARE
    : { ...LOOKS[measure.urgency], label: URGENCY_WORDS[measure.urgency].label };
