import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DangerLabel } from '@/components/score/danger-label';
import { ScoreRing } from '@/components/score/score-ring';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { describeWriteError } from '@/lib/data/write-error-text';
import { calculateScore, sortLargestPenaltyFirst } from '@/lib/score';
import { FACTOR_LABELS, formatPoints, getScoreLabel } from '@/lib/signal-text';
import type { SiteFormValues } from '@/lib/site-form';
import { getPrimaryDanger } from '@/lib/warnings';

import type { SectionProps } from './use-site-form';

type Props = SectionProps & { isDisabled: boolean; saveError: Error | null; onSave: () => void };

function summarizeScore(values: SiteFormValues) {
  const { score, terms } = calculateScore(values);
  const termsText = sortLargestPenaltyFirst(terms)
    .map(({ factor, points }) => `${FACTOR_LABELS[factor]} ${formatPoints(points)}`)
    .join(' · ');
  return { score, termsText: termsText || 'Nothing against it', danger: getPrimaryDanger(values) };
}

/** The pinned footer of a form: the live score, and Save. It rides above the keyboard. */
export function ScoreBar({ form, isDisabled, saveError, onSave }: Props) {
  const insets = useSafeAreaInsets();
  const { score, termsText, danger } = useWatch({ control: form.control, compute: summarizeScore });

  return (
    <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - spacing.sm) }}>
      <ScreenFooter>
        {saveError && (
          <Notice
            tone="error"
            icon="alert-circle-outline"
            title="Not saved"
            detail={`Your entries are still here. ${describeWriteError(saveError)}`}
          />
        )}
        <Row gap="sm">
          <ScoreRing score={score} />
          <Column fill>
            {danger ? (
              <DangerLabel danger={danger} />
            ) : (
              <AppText variant="subheading">{getScoreLabel(score)}</AppText>
            )}
            <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
              {termsText}
            </AppText>
          </Column>
          <Button
            variant="primary"
            label="Save"
            disabled={isDisabled}
            onPress={onSave}
            style={styles.saveButton}
          />
        </Row>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ saveButton: { minWidth: '29%' } });
