import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

type Props = { caption: string; message: string; onRetry(): void };

/** Fills the screen when the app cannot go on. */
export function FailureView({ caption, message, onRetry }: Props): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState caption={caption} message={message}>
          <Button label="Try again" icon="repeat" onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
