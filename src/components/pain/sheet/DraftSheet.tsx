import { useIsFocused } from '@react-navigation/native';
import {
  memo,
  useDeferredValue,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';

import { Fill } from '@/components/common';
import { Offstage, outOfReach } from '@/components/common/Offstage';
import { useDraft } from '@/hooks/useDraft';
import { startDraft } from '@/services/pain/draft';
import { painDraftSchema } from '@/types/painDraft';

import { PAIN_DRAFT } from '../usePainMap';
import { DescriptorSheet } from './DescriptorSheet';

// The sheet holds its own answers, so a draft that it has just handed up is no news to it.
const BuiltSheet = memo(
  DescriptorSheet,
  (before, after) => before.pains === after.pains && before.open === after.open
);

const standIn = () =>
  painDraftSchema.parse(
    startDraft([], { regionCode: 'hip', side: 'left' }, 'front', [0, 0])
  );

interface Props
  extends Pick<ComponentProps<typeof DescriptorSheet>, 'pains' | 'onSaved'> {
  /** The screen that the sheet covers. */
  children: ReactNode;
}

/** The sheet is open while there is a draft. Until then it waits unseen, so a tap only fills it in. */
export function DraftSheet({ children, ...props }: Props) {
  const [draft, setDraft] = useDraft(PAIN_DRAFT, painDraftSchema);
  // It would take Android's back button from the screens that open over it.
  const open = useIsFocused() && draft !== undefined;
  const [blank] = useState(standIn);
  // Each pain gets a fresh sheet, which is built once the map has been drawn.
  const [turn, setTurn] = useState({ open, count: 0 });
  if (turn.open !== open) {
    setTurn({ open, count: turn.count + Number(!open) });
  }
  const settled = useDeferredValue<typeof turn | null>(turn, null) === turn;
  const covers = open && settled;

  return (
    <Fill>
      <Fill
        collapsable={false}
        {...outOfReach(covers)}
        style={covers && styles.untouched}
      >
        {children}
      </Fill>
      {(open || settled) && (
        <Offstage key={turn.count} hidden={!covers} seen={open} style={styles.cover}>
          <BuiltSheet
            {...props}
            open={open}
            start={open ? draft : blank}
            onDraft={setDraft}
            onClose={() => setDraft(undefined)}
          />
        </Offstage>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  untouched: { pointerEvents: 'none' },
});
