import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

type Props = {
  hasChanges: boolean;
  /** Called when the user leaves the screen, with or without the question. */
  onLeave?: () => void;
};

/** Asks before any navigation that would drop a form's changes. */
export function DiscardDialog({ hasChanges, onLeave }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!hasChanges && onLeave) return navigation.addListener('beforeRemove', onLeave);
  }, [hasChanges, navigation, onLeave]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        onLeave?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
