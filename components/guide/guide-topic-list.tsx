import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { getGuideTopic } from '@/constants/guide/topics';
import { spacing } from '@/constants/theme';
import { GUIDE_TOPIC_IDS, GUIDE_TOPIC_TITLES, type GuideTopicId } from '@/lib/guide-topic';
import type { Units } from '@/lib/units';

import { GuideFigure } from './guide-figure';

type Props = { units: Units; onOpenTopic: (topicId: GuideTopicId) => void };

// Above this font scale, a title's longest word no longer fits beside the thumbnail at 320 pt.
const MAX_INLINE_FONT_SCALE = 1.3;

export function GuideTopicList({ units, onOpenTopic }: Props) {
  return (
    <View>
      <Divider />
      {GUIDE_TOPIC_IDS.map((topicId) => (
        <TopicRow key={topicId} topicId={topicId} units={units} onOpenTopic={onOpenTopic} />
      ))}
      <AppText variant="small" color="onSurfaceMuted" style={styles.disclaimer}>
        Local rules and your tent’s manual always come first. A score reflects only what you
        entered, so it cannot tell you that a site is safe.
      </AppText>
    </View>
  );
}

function TopicRow({ topicId, units, onOpenTopic }: Props & { topicId: GuideTopicId }) {
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const title = GUIDE_TOPIC_TITLES[topicId];
  const { summary } = getGuideTopic(topicId, units);

  return (
    <>
      <Touchable
        aria-label={title}
        accessibilityHint={summary}
        onPress={() => onOpenTopic(topicId)}
        style={[styles.row, isInline && styles.inlineRow]}
      >
        <View aria-hidden style={styles.thumbnail}>
          <GuideFigure topicId={topicId} units={units} thumbnail />
        </View>
        <Row gap="xxs" fill={isInline}>
          <Column fill>
            <AppText variant="subheading">{title}</AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {summary}
            </AppText>
          </Column>
          <Icon name="chevron-right" color="onSurfaceMuted" />
        </Row>
      </Touchable>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: '31%' },
  disclaimer: { marginTop: spacing.md },
});
