import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/lib/services/context';

export function useKeepAwakeOnFocus(): void {
  const { system } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? system.keepScreenAwake() : undefined), [isFocused, system]);
}
