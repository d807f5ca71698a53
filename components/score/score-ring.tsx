import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { CenteredSvg } from '@/components/ui/centered-svg';
import { ProgressArc } from '@/components/ui/progress-arc';
import { usePalette } from '@/components/ui/theme';
import { tones, type Tone } from '@/constants/theme';
import { getScoreBand, MAX_SCORE, type ScoreBand } from '@/lib/score';

const BAND_TONES: Record<ScoreBand, Tone> = { good: 'success', fair: 'warning', poor: 'error' };

export function ScoreRing({ score, large }: { score: number; large?: boolean }) {
  const palette = usePalette();
  const { foreground, container } = tones[BAND_TONES[getScoreBand(score)]];
  const size = large ? 84 : 52;
  const strokeWidth = large ? 5 : 3.5;
  const radius = (size - strokeWidth) / 2;

  return (
    <View accessible role="img" aria-label={`Score ${score}`}>
      <CenteredSvg size={size}>
        <Circle r={radius} fill={palette[container]} />
        <ProgressArc
          radius={radius}
          strokeWidth={strokeWidth}
          progress={score / MAX_SCORE}
          color={foreground}
        />
      </CenteredSvg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText
          variant={large ? 'title' : 'subheading'}
          color={foreground}
          maxFontSizeMultiplier={1}
        >
          {score}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
