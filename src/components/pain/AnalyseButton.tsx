import { useNavigation } from '@react-navigation/native';

import { Button, Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectBlocked } from '@/store/slices/health';

export function AnalyseButton({ ready }: { ready: boolean }) {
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
      <Button
        label="Analyse"
        disabled={blocked || !ready}
        onPress={() => navigation.navigate('Preview')}
      />
    </>
  );
}
