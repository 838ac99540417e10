import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Card, Prompt, Screen } from '@/components/common';
import { ClinicianWord } from '@/components/patterns/ClinicianWord';

export function ClinicianWordScreen({ route }: StaticScreenProps<{ painId: string }>) {
  const navigation = useNavigation();
  return (
    <Screen look="guided" title="What you were told">
      <Prompt
        question="What did the clinician say it is?"
        hint="Your advice then follows their word."
        centred
      />
      <Card>
        <ClinicianWord painId={route.params.painId} onDone={navigation.goBack} />
      </Card>
    </Screen>
  );
}
