import { Rect, Text } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { fonts, type ColorToken } from '@/constants/theme';
import { getCompassPoint, type Point } from '@/lib/bearing';
import { getLabelCenters, LABEL_HEIGHT, LABEL_WIDTH } from '@/lib/plan-placement';
import type { Signals } from '@/lib/site';

export function PlanLabels({
  windFromDeg,
  slopeDeg,
  slopeHeadingDeg,
}: Pick<Signals, 'windFromDeg' | 'slopeDeg' | 'slopeHeadingDeg'>) {
  const centers = getLabelCenters({ windFromDeg, slopeDeg, slopeHeadingDeg });

  return (
    <>
      {centers.wind && windFromDeg !== null && (
        <PlanLabel
          center={centers.wind}
          color="windStroke"
          text={`Wind ${getCompassPoint(windFromDeg).abbreviation}`}
        />
      )}
      <PlanLabel
        center={centers.slope}
        color="slopeStroke"
        text={slopeDeg === 0 ? 'Level' : 'Downhill'}
      />
    </>
  );
}

function PlanLabel({ center, color, text }: { center: Point; color: ColorToken; text: string }) {
  const palette = usePalette();

  return (
    <>
      <Rect
        x={center.x - LABEL_WIDTH / 2}
        y={center.y - LABEL_HEIGHT / 2}
        width={LABEL_WIDTH}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={palette.surface}
        stroke={palette[color]}
        strokeWidth={0.9}
      />
      <Text
        x={center.x}
        y={center.y + 4.3}
        textAnchor="middle"
        fontFamily={fonts.sansBold}
        fontSize={12}
        fill={palette[color]}
      >
        {text}
      </Text>
    </>
  );
}
