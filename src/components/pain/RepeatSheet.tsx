import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Notice,
  ProgressDots,
  Prompt,
  ScorePicker,
  Sheet,
  SheetBar,
  SheetPage,
} from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { placePhrase } from '@/services/pain/places';
import { selectPains } from '@/store/slices/health';
import { saveScores } from '@/store/slices/pain';

/** "Same places as last time": one score for each pain makes a new entry. */
export function RepeatSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run, error } = useAction();
  const [scores, setScores] = useState<number[]>([]);
  const pains = useAppSelector(selectPains);
  const pain = pains[scores.length];
  const back = scores.length > 0 ? () => setScores(scores.slice(0, -1)) : undefined;

  function answer(score: number) {
    const all = [...scores, score];
    if (all.length < pains.length) {
      return setScores(all);
    }
    void run(async () => {
      await dispatch(
        saveScores(pains.map(({ id }, index) => ({ painId: id, score: all[index] })))
      );
      onClose();
      navigation.navigate('CheckIn');
    });
  }

  return (
    <Sheet label="Same places as last time" onBack={back ?? onClose}>
      <SheetBar onBack={back} onClose={onClose}>
        <ProgressDots step={scores.length + 1} total={pains.length} />
      </SheetBar>
      {pain && (
        <SheetPage key={scores.length}>
          <Prompt
            question={`How strong is the pain in ${placePhrase(pain)} now?`}
            hint={`Last time it was ${pain.intensity} of 10.`}
          />
          <Notice tint="danger">{error}</Notice>
          <ScorePicker onChange={answer} />
        </SheetPage>
      )}
    </Sheet>
  );
}
