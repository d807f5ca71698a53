import { IconText } from '@/components/ui/icon-text';
import type { Danger } from '@/lib/warnings';

/** Stands in for the score's word wherever a site has a danger. */
export function DangerLabel({ danger }: { danger: Danger }) {
  return <IconText icon="alert-outline" color="error" variant="chip" text={danger.label} />;
}
