import { Fragment } from 'react';
import { View } from 'react-native';

import { CheckRow, Text } from '@/components/common';
import { tickPath } from '@/services/health/record/ticks';
import { makeStyles, SPACE } from '@/theme';
import type { SignItem } from '@/types/question';

interface Props {
  items: SignItem[];
  /** Tells this list's ticks from those of others. */
  path: string;
  ticks: string[];
  onToggle(tick: string): void;
}

/** A tick list in which a tick opens its follow-ups just beneath it. */
export function SignChecklist({ items, path, ticks, onToggle }: Props) {
  const styles = useStyles();
  return items.map((item) => {
    const tick = tickPath(path, item);
    const checked = ticks.includes(tick);
    return (
      <Fragment key={tick}>
        <CheckRow
          label={item.label}
          description={item.hint}
          checked={checked}
          onChange={() => onToggle(tick)}
        />
        {checked && item.followUps.length > 0 && (
          <View style={styles.followUps}>
            <Text variant="strong" tone="brand">
              {item.prompt ?? (item.sign ? 'Tick if also true' : 'Which of these?')}
            </Text>
            <SignChecklist
              items={item.followUps}
              path={tick}
              ticks={ticks}
              onToggle={onToggle}
            />
          </View>
        )}
      </Fragment>
    );
  });
}

const useStyles = makeStyles((colours) => ({
  followUps: {
    marginLeft: SPACE.m,
    paddingLeft: SPACE.m,
    borderLeftWidth: 3,
    borderLeftColor: colours.brand,
  },
}));
