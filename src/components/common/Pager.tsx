import {
  useDeferredValue,
  useImperativeHandle,
  useOptimistic,
  type ReactElement,
  type Ref,
} from 'react';

import { Offstage } from './Offstage';

export interface PagerHandle {
  /** Call it in the transition that leads to that page. If the page is built, it shows at once. */
  turnTo(key: string): void;
}

interface Props {
  ref: Ref<PagerHandle>;
  /** Pages are told apart by their keys. */
  page: ReactElement;
  next: ReactElement | null;
}

/** Shows one page, and builds the next while the person reads it. */
export function Pager({ ref, page, next }: Props) {
  const ahead = useDeferredValue(next, null);
  const [wanted, turnTo] = useOptimistic(page.key);
  useImperativeHandle(ref, () => ({ turnTo }), [turnTo]);

  const pages = ahead && ahead.key !== page.key ? [page, ahead] : [page];
  const shown = pages.find(({ key }) => key === wanted) ?? page;
  return pages.map((each) => (
    <Offstage key={each.key} hidden={each !== page} seen={each === shown}>
      {each}
    </Offstage>
  ));
}
