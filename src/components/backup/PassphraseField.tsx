import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Stack, TextField } from '@/components/common';

export function PassphraseField(props: ComponentProps<typeof TextField>) {
  const [shown, setShown] = useState(false);
  const verb = shown ? 'Hide' : 'Show';
  return (
    <Stack gap="xs">
      <TextField
        {...props}
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      <Button
        variant="link"
        icon={shown ? 'eye-off-outline' : 'eye-outline'}
        label={verb}
        spokenLabel={`${verb}: ${props.label}`}
        onPress={() => setShown(!shown)}
        style={styles.toggle}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-end' } });
