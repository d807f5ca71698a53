import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { createStyleHook } from '@/components/ui/theme';
import { radii, spacing } from '@/constants/theme';
import { ReportWriteContext, type FailedWrite, type ReportWrite } from '@/lib/data/failed-writes';
import { describeWriteError } from '@/lib/data/write-error-text';

const HEADER_CLEARANCE = 52;

/** Shows failed automatic writes above whichever screen is open, with Retry. */
export function FailedWriteBanner({ children }: { children: ReactNode }) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const [failures, setFailures] = useState<(FailedWrite & { writeKey: string })[]>([]);

  const reportWrite: ReportWrite = (writeKey, failure) =>
    setFailures((current) => {
      const others = current.filter((other) => other.writeKey !== writeKey);
      if (failure) return [...others, { ...failure, writeKey }];
      return others.length === current.length ? current : others;
    });

  const retryWrites = () => {
    setFailures([]);
    failures.forEach((failure) => failure.retry());
  };
  const latestFailure = failures.at(-1);

  return (
    <ReportWriteContext value={reportWrite}>
      {children}
      {latestFailure && (
        <View style={[styles.banner, { top: insets.top + HEADER_CLEARANCE }]}>
          <Notice
            tone="error"
            icon="alert-circle-outline"
            title="That change was not saved"
            detail={describeWriteError(latestFailure.error)}
          >
            <Chip icon="refresh" label="Retry" onPress={retryWrites} />
            <Chip label="Dismiss" onPress={() => setFailures([])} />
          </Notice>
        </View>
      )}
    </ReportWriteContext>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    banner: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      borderRadius: radii.control + 1,
      borderWidth: 1,
      borderColor: palette.error,
    },
  }),
);
