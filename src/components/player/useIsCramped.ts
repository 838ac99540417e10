import { useWindowDimensions } from 'react-native';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';

const ROOMY_HEIGHT = 780;

/** Whether a full-size picture and timer would leave no room for the steps. */
export function useIsCramped() {
  const { short, narrow } = useLayoutRoom();
  return useWindowDimensions().height < ROOMY_HEIGHT || short || narrow;
}
