import { Notice } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAction } from '@/hooks/useAction';
import { checkIn, selectCausesInDoubt } from '@/store/slices/health';

import { StillTrue } from './StillTrue';

/** Stands above cards that rest on something said a week or more ago, and asks it again. */
export function InDoubt() {
  const dispatch = useAppDispatch();
  const { run, error } = useAction();
  return (
    <>
      <StillTrue
        causes={useAppSelector(selectCausesInDoubt)}
        onAnswer={(cause, isTrue) =>
          run(() =>
            dispatch(checkIn({ reconfirmed: [{ cause, isTrue }], isUnfinished: true }))
          )
        }
      />
      <Notice tint="danger">{error}</Notice>
    </>
  );
}
