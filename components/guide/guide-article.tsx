import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { estimateReadingMinutes, getGuideTopic } from '@/constants/guide/topics';
import { spacing } from '@/constants/theme';
import { GUIDE_TOPIC_TITLES, type GuideTopicId } from '@/lib/guide-topic';
import type { Units } from '@/lib/units';

import { GuideFigure } from './guide-figure';

type Props = { topicId: GuideTopicId; units: Units };

export function GuideArticle({ topicId, units }: Props) {
  const topic = getGuideTopic(topicId, units);

  return (
    <Column gap="lg">
      <Column gap="md">
        <Column gap="xxs">
          <AppText variant="overline">Field guide · {estimateReadingMinutes(topic)} min</AppText>
          <AppText role="heading" variant="title">
            {GUIDE_TOPIC_TITLES[topicId]}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.summary}>
            {topic.summary}
          </AppText>
        </Column>
        <View role="img" aria-label={topic.figureDescription} accessible>
          <GuideFigure topicId={topicId} units={units} />
        </View>
      </Column>
      <ActionList actions={topic.actions} />
      {topic.sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="xs">
          <AppText role="heading" aria-level={2} variant="heading">
            {heading}
          </AppText>
          <Column gap="sm">
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="onSurfaceVariant" style={styles.paragraph}>
                {paragraph}
              </AppText>
            ))}
          </Column>
        </Column>
      ))}
    </Column>
  );
}

function ActionList({ actions }: { actions: string[] }) {
  return (
    <Column gap="xxs">
      <AppText role="heading" aria-level={2} variant="overline">
        On the spot
      </AppText>
      <View role="list">
        {actions.map((action, index) => (
          <View key={action} role="listitem" accessible>
            <Row gap="sm" style={styles.action}>
              <AppText variant="heading" color="primary" centered style={styles.actionNumber}>
                {index + 1}
              </AppText>
              <AppText style={styles.actionText}>{action}</AppText>
            </Row>
            <Divider />
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { fontSize: 18, lineHeight: 26 },
  paragraph: { lineHeight: 25 },
  action: { paddingVertical: spacing.sm },
  actionNumber: { minWidth: spacing.gutter },
  actionText: { flex: 1 },
});
