import { StyleSheet } from 'react-native';

import { Button, IconButton, Inline, Stack } from '@/components/common';
import { SIZE, SPACE } from '@/theme';

import { useIsCramped } from './useIsCramped';
import type { Timer } from './useTimer';

interface Props {
  timer: Timer;
  /** Missing on the first exercise. */
  onPrevious?(): void;
  onNext(): void;
  onSkip(): void;
  onHurts(): void;
  onFinish(): void;
}

export function Controls({ timer, onPrevious, ...on }: Props) {
  const compact = useIsCramped();
  const { status } = timer;
  const done = status === 'done';
  const main = [styles.main, compact && styles.low];
  return (
    <Stack gap={compact ? 'xs' : 's'}>
      <Inline wrap>
        {onPrevious && (
          <IconButton
            icon="skip-previous"
            label="Previous"
            small={compact}
            onPress={onPrevious}
          />
        )}
        {status === 'running' ? (
          <Button label="Pause" icon="pause" onPress={timer.pause} style={main} />
        ) : (
          !done && (
            <Button
              label={status === 'ready' ? 'Start' : 'Resume'}
              icon="play"
              tone="go"
              onPress={timer.start}
              style={main}
            />
          )
        )}
        <Button
          label="Next"
          variant={done ? 'filled' : 'outline'}
          tone={done ? 'go' : 'brand'}
          onPress={on.onNext}
          style={[styles.next, compact && styles.low]}
        />
      </Inline>
      <Inline wrap style={styles.links}>
        <Button label="This hurts" variant="link" tone="danger" onPress={on.onHurts} />
        {!done && <Button label="Skip" variant="link" onPress={on.onSkip} />}
        <Button label="Finish here" variant="link" onPress={on.onFinish} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 3 },
  next: { flexGrow: 1 },
  low: { minHeight: SIZE.target, paddingHorizontal: SPACE.m },
  links: { justifyContent: 'space-around', columnGap: SPACE.l },
});
