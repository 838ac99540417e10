import { APP_NAME } from '@/constants/messages';

import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props {
  title: string;
  message: string;
  onRetry(): void;
}

/** Fills the screen when the app cannot go on. */
export function Problem({ title, message, onRetry }: Props) {
  return (
    <Screen look="guided" title={APP_NAME} onBack={null}>
      <Card>
        <EmptyState
          icon="lifebuoy"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </Card>
    </Screen>
  );
}
