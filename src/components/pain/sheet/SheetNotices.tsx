import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Notice, Stack } from '@/components/common';
import { chipLabel } from '@/services/pain/words';
import { SPACE } from '@/theme';
import type { Pain } from '@/types/pain';
import { listOf } from '@/utils/text';

/** Over the page, so that it shows wherever the page has been scrolled to. */
export const SheetError = ({ error }: { error?: string | null }) =>
  !!error && (
    <Stack style={styles.error}>
      <Notice tint="danger">{error}</Notice>
    </Stack>
  );

interface Props {
  /** The saved pains that this one would take the place of. */
  replaced: readonly Pain[];
  /** The free version has no room for it. */
  isLocked: boolean;
}

/** What saving this pain will meet, said before any work is spent on it. */
export function Forewarnings({ replaced, isLocked }: Props) {
  const navigation = useNavigation();
  return (
    <>
      <Notice
        tint="info"
        icon="lock-outline"
        action={{
          label: 'Unlock three places',
          onPress: () => navigation.navigate('Unlock', { reason: 'region' }),
        }}
      >
        {isLocked && 'The free version keeps one place. You can still check this one.'}
      </Notice>
      <Notice tint="info">
        {replaced.length > 0 && `This will replace ${listOf(replaced.map(chipLabel))}.`}
      </Notice>
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.l },
});
