import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useDeleteSite } from '@/lib/data/mutations';
import { describeWriteError } from '@/lib/data/write-error-text';
import type { Site } from '@/lib/site';

export function DeleteSiteButton({ site }: { site: Site }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, error, isPending } = useDeleteSite();

  const closeDialog = () => {
    reset();
    setIsConfirming(false);
  };

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label="Delete site"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this site?"
          message={`“${site.name}” will go, with its photo, layout and checklist. This cannot be undone.`}
          confirmLabel="Delete"
          errorMessage={error && `Not deleted. ${describeWriteError(error)}`}
          isPending={isPending}
          onConfirm={() => mutate(site.id)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
