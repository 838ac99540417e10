import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutRoom } from '@/hooks/useLayoutRoom';
import { SIZE, SPACE } from '@/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Fill, Inline } from './layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** By default it goes back a screen, if there is one. Null hides the button. */
  onBack?: (() => void) | null;
  /** Opens from the question mark. */
  help?: string;
  /** Takes the place of the question mark. */
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, help, action }: HeaderProps) {
  const navigation = useContext(NavigationContext);
  const [helping, setHelping] = useState(false);
  const { narrow, largeText } = useLayoutRoom();
  const stacked = navigation?.getState().type === 'stack' && navigation.canGoBack();
  const back = onBack === undefined && stacked ? navigation.goBack : onBack;
  const gap = <View style={{ width: narrow ? SIZE.target : SIZE.button }} />;
  const heading = (
    <Text variant={narrow ? 'section' : 'title'} heading={1} centred>
      {title}
    </Text>
  );
  return (
    <View style={styles.header}>
      <Inline gap="xs">
        {back ? (
          <IconButton icon="arrow-left" label="Back" small={narrow} onPress={back} />
        ) : (
          gap
        )}
        <Fill>{!largeText && heading}</Fill>
        {action ??
          (help ? (
            <IconButton
              icon="help"
              label="Help"
              small={narrow}
              onPress={() => setHelping(true)}
            />
          ) : (
            gap
          ))}
      </Inline>
      {largeText && heading}
      {helping && (
        <Dialog title="Help" message={help} onClose={() => setHelping(false)}>
          <Button label="Close" onPress={() => setHelping(false)} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.button,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.m,
  },
});
