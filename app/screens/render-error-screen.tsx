import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenBody } from '@/components/ui/screen';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          artwork="tent"
          title="Something went wrong"
          message="That screen could not be shown. Your saved sites are safe."
        >
          <Button
            variant="primary"
            icon="refresh"
            label="Reopen Leeside"
            onPress={resetErrorBoundary}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
