import { StyleSheet } from 'react-native';

import { Button, Inline } from '@/components/common';

import type { Timer } from './useTimer';

interface Props {
  timer: Timer;
  onNext(): void;
  onSkip(): void;
  onHurts(): void;
}

export function Controls({ timer, onNext, onSkip, onHurts }: Props) {
  const { status } = timer;
  const done = status === 'done';
  return (
    <>
      <Inline wrap>
        {status === 'running' ? (
          <Button label="Pause" icon="pause" onPress={timer.pause} style={styles.main} />
        ) : (
          !done && (
            <Button
              label={status === 'ready' ? 'Start' : 'Resume'}
              icon="play"
              tone="go"
              onPress={timer.start}
              style={styles.main}
            />
          )
        )}
        <Button
          label="Next"
          variant={done ? 'filled' : 'outline'}
          tone={done ? 'go' : 'brand'}
          onPress={onNext}
          style={styles.next}
        />
      </Inline>
      <Inline wrap style={styles.links}>
        <Button
          label="This hurts"
          variant="link"
          tone="danger"
          icon="alert-circle-outline"
          onPress={onHurts}
        />
        {!done && (
          <Button label="Skip" variant="link" icon="skip-next" onPress={onSkip} />
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 3, flexBasis: 150 },
  next: { flexGrow: 1 },
  links: { justifyContent: 'space-around' },
});
