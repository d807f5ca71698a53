import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { useDeleteAllData } from '@/lib/data/mutations';
import { useSites } from '@/lib/data/queries';
import { formatCount } from '@/lib/text';

export function DeleteAllButton() {
  const sites = useSites();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isError, isPending, isSuccess } = useDeleteAllData();
  const photoCount = sites.filter((site) => site.photoUri !== null).length;

  const openDialog = () => {
    reset();
    setIsConfirming(true);
  };
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      {isSuccess && sites.length === 0 && (
        <Notice tone="success" icon="check-circle-outline" title="All data deleted" />
      )}
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label="Delete all data"
        onPress={openDialog}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message={`${formatCount(sites.length, 'site')} and ${formatCount(photoCount, 'photo')} will go, with every layout, checklist and setting. This cannot be undone.`}
          confirmLabel="Delete everything"
          errorMessage={isError ? 'Some data could not be deleted. Try again.' : null}
          isPending={isPending}
          onConfirm={() => mutate(undefined, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
