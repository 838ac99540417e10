import type { IconName } from '@/components/common';
import { URGENCY_WORDS } from '@/config/health/urgency';
import type { Tint } from '@/constants/colours';
import type { Urgency } from '@/types/health';

const LOOKS: Record<Urgency, { tint: Tint; icon: IconName }> = {
  emergency: { tint: 'danger', icon: 'ambulance' },
  today: { tint: 'danger', icon: 'alert-circle-outline' },
  'this-week': { tint: 'danger', icon: 'doctor' },
  routine: { tint: 'caution', icon: 'calendar-outline' },
  'self-care': { tint: 'go', icon: 'home-heart' },
};

/** The band across the top of a measure's card. */
export const stripFor = (urgency: Urgency) => ({
  ...LOOKS[urgency],
  label: URGENCY_WORDS[urgency].label,
});
