import { useIsFocused } from '@react-navigation/native';
import { Activity, memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fill } from '@/components/common';
import { outOfReach } from '@/components/common/Offstage';
import { useDraft } from '@/hooks/useDraft';
import { startDraft } from '@/services/pain/draft';
import type { Pain } from '@/types/pain';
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

interface Props {
  pains: readonly Pain[];
  /** The screen that the sheet covers. */
  children: ReactNode;
}

/** The sheet is open while there is a draft. Until then it waits unseen, so a tap only fills it in. */
export function DraftSheet({ pains, children }: Props) {
  const [draft, setDraft] = useDraft(PAIN_DRAFT, painDraftSchema);
  // It would take Android's back button from the screens that open over it.
  const open = useIsFocused() && draft !== undefined;
  const [blank] = useState(standIn);
  // Each pain gets a fresh sheet.
  const [use, setUse] = useState({ open, count: 0 });
  if (use.open !== open) {
    setUse({ open, count: use.count + Number(!open) });
  }

  return (
    <Fill style={styles.frame}>
      <Fill collapsable={false} {...outOfReach(open)} style={open && styles.untouched}>
        {children}
      </Fill>
      <View
        aria-hidden={!open}
        style={[StyleSheet.absoluteFill, !open && styles.untouched]}
      >
        <Activity key={use.count} mode={open ? 'visible' : 'hidden'}>
          <BuiltSheet
            open={open}
            start={open ? draft : blank}
            pains={pains}
            onDraft={setDraft}
            onClose={() => setDraft(undefined)}
          />
        </Activity>
      </View>
    </Fill>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  untouched: { pointerEvents: 'none' },
});
