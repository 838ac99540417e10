import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/common';
import { useAppSelector } from '@/hooks/store';
import { selectActiveProgramme } from '@/store/slices/programme';

/** Tells a free user, before Accept, that a second programme is paid, and leads back. */
export function KeepProgramme() {
  const navigation = useNavigation();
  const hasOne = useAppSelector(selectActiveProgramme) !== null;
  const keep = () => navigation.reset({ routes: [{ name: 'Tabs' }] });
  return (
    <Notice tint="info" action={{ label: 'Keep my programme', onPress: keep }}>
      {hasOne &&
        'Your pain is saved. The free version holds one programme, so a new one needs the unlock.'}
    </Notice>
  );
}
