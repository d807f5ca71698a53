import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { StorageError } from '@/lib/data/collection-storage';
import { useQuarantineCollection } from '@/lib/data/mutations';
import { describeWriteError } from '@/lib/data/write-error-text';

function describeError(error: Error): { title: string; message: string } {
  if (error instanceof StorageError && error.reason === 'newerVersion') {
    return {
      title: 'Update Leeside to continue',
      message:
        'A newer version wrote this notebook. It has been left untouched, and opens again once you update.',
    };
  }
  if (error instanceof StorageError && error.reason === 'corrupt') {
    return {
      title: `Your ${error.collection.label} could not be read`,
      message:
        'That part of the notebook is damaged. Nothing has been erased. You can set it aside, where it stays on the phone, and carry on without it.',
    };
  }
  return {
    title: 'Your notebook could not be opened',
    message: 'Nothing has been changed. Try again, or restart the phone if this keeps happening.',
  };
}

export function StorageErrorScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const {
    mutate: quarantineCollection,
    error: quarantineError,
    isPending,
  } = useQuarantineCollection();
  const corruptCollection =
    error instanceof StorageError && error.reason === 'corrupt' ? error.collection : null;

  return (
    <Screen>
      <ScreenBody>
        <EmptyState artwork="book-alert-outline" {...describeError(error)}>
          {quarantineError && (
            <Notice
              tone="error"
              icon="alert-circle-outline"
              title="It could not be set aside"
              detail={describeWriteError(quarantineError)}
            />
          )}
          <Button variant="primary" icon="refresh" label="Retry" onPress={onRetry} />
          {corruptCollection && (
            <Button
              label="Set aside and continue"
              disabled={isPending}
              onPress={() => quarantineCollection(corruptCollection, { onSuccess: onRetry })}
            />
          )}
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
