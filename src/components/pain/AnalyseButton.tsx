import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Inline, Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked } from '@/store/slices/health';

interface Props {
  ready: boolean;
  /** Offers "Later" in the same row, which leaves a small screen room for the whole body. */
  onLater?(): void;
}

export function AnalyseButton({ ready, onLater }: Props) {
  const navigation = useNavigation();
  const blocked = useAppSelector(selectBlocked);
  return (
    <>
      <Notice
        tint="danger"
        action={{ label: 'See why', onPress: () => navigation.navigate('Doctor') }}
      >
        {blocked && 'Analyse is off until a doctor has cleared you.'}
      </Notice>
      <Inline wrap>
        {onLater && <Button variant="outline" label="Later" onPress={onLater} />}
        <Button
          label="Analyse"
          disabled={blocked || !ready}
          onPress={() => navigation.navigate('Preview')}
          style={styles.main}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
