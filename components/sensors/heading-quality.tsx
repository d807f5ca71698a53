import { IconText } from '@/components/ui/icon-text';
import type { HeadingReading } from '@/lib/services/types';

/** Labels a magnetic or inaccurate heading. Renders nothing for an accurate true heading. */
export function HeadingQuality({ reading }: { reading: HeadingReading }) {
  return (
    <>
      {reading.reference === 'magnetic' && (
        <IconText icon="magnet" text="Read from magnetic north, not true north." />
      )}
      {reading.hasLowAccuracy && (
        <IconText
          icon="alert-circle-outline"
          color="warning"
          text="Low compass accuracy. Wave the phone in a figure of eight, away from metal."
        />
      )}
    </>
  );
}
