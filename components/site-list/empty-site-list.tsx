import { useWindowDimensions } from 'react-native';

import { PlanThumbnail } from '@/components/layout-diagram/plan-thumbnail';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Layout } from '@/lib/layout';
import type { PlanSignals } from '@/lib/plan-geometry';

const ARTWORK_SIGNALS: PlanSignals = {
  windFromDeg: 270,
  windStrength: 'moderate',
  slopeDeg: 5,
  slopeHeadingDeg: 135,
  ground: 'grass',
  waterType: 'lake',
};
const ARTWORK_LAYOUT: Omit<Layout, 'siteId'> = {
  tentRotationDeg: 105,
  doorSide: 'front',
  trees: [
    { x: 0.33, y: 0.14 },
    { x: 0.46, y: 0.1 },
    { x: 0.76, y: 0.2 },
    { x: 0.18, y: 0.75 },
  ],
  water: { x: 0.48, y: 0.87 },
};

export function EmptySiteList({ onCreate }: { onCreate: () => void }) {
  const { height } = useWindowDimensions();

  return (
    <EmptyState
      artwork={
        <PlanThumbnail
          size={Math.min(264, height * 0.42 - 90)}
          signals={ARTWORK_SIGNALS}
          layout={ARTWORK_LAYOUT}
        />
      }
      title="No sites yet"
      message="Stand in a clearing and note its slope, wind and ground. You get a score and a plan for the door."
    >
      <Button variant="primary" icon="plus" label="New site" onPress={onCreate} />
    </EmptyState>
  );
}
