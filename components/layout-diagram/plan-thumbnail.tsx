import { G } from 'react-native-svg';

import { CenteredSvg } from '@/components/ui/centered-svg';
import type { Layout, Marker } from '@/lib/layout';
import { GROUND_RADIUS, toPlanPoint, type PlanSignals } from '@/lib/plan-geometry';

import { GroundLayer } from './ground-layer';
import { TreeShape, WaterShape } from './marker-shapes';
import { DownhillLine, WindArrow } from './plan-arrows';
import { TentShape } from './tent-shape';

type Props = { size: number; signals: PlanSignals; layout: Omit<Layout, 'siteId'> };

function getTranslation(marker: Marker): string {
  const { x, y } = toPlanPoint(marker);
  return `translate(${x} ${y})`;
}

/** The plan as a still drawing, without its ring, labels and handles. */
export function PlanThumbnail({ size, signals, layout }: Props) {
  return (
    <CenteredSvg size={size} viewBoxSize={GROUND_RADIUS * 2 + 4}>
      <GroundLayer {...signals} />
      <DownhillLine {...signals} />
      {layout.water && (
        <G transform={getTranslation(layout.water)}>
          <WaterShape waterType={signals.waterType} />
        </G>
      )}
      <G transform={`rotate(${layout.tentRotationDeg})`}>
        <TentShape doorSide={layout.doorSide} sightLineRadius={GROUND_RADIUS - 6} />
      </G>
      {layout.trees.map((tree, index) => (
        <G key={index} transform={getTranslation(tree)}>
          <TreeShape index={index} />
        </G>
      ))}
      <WindArrow {...signals} />
    </CenteredSvg>
  );
}
