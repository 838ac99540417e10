import { Notice } from '@/components/common';

/** Shows only when the plan could not be read. */
export const Unread = ({ error, retry }: { error?: string; retry(): void }) => (
  <Notice tint="danger" action={{ label: 'Try again', onPress: retry }}>
    {error}
  </Notice>
);
