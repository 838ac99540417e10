import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Inline, Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked } from '@/store/slices/health';

interface Props {
  ready: boolean;
  /** A second button in the same row, which leaves a small screen room for the whole body. */
  beside: { label: string; onPress(): void };
}

export function AnalyseButton({ ready, beside }: Props) {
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
        <Button variant="outline" {...beside} />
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
