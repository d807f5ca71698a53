import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PointsText } from '@/components/score/points-text';
import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { getFactorPoints, type ScoreFactor } from '@/lib/score';

import type { SectionProps } from './use-site-form';

type Props = SectionProps & { title: string; factors: ScoreFactor[]; children: ReactNode };

/** A titled part of the form that shows the points of its score factors. */
export function FormSection({ form, title, factors, children }: Props) {
  const points = useWatch({
    control: form.control,
    compute: (values) => factors.reduce((sum, factor) => sum + getFactorPoints(values, factor), 0),
  });

  return (
    <Column gap="sm">
      <Divider />
      <Row accessible role="heading" style={styles.header}>
        <AppText variant="heading">{title}</AppText>
        <PointsText points={points} />
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', marginTop: spacing.xxs },
});
