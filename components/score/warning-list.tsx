import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, tones } from '@/constants/theme';
import { GUIDE_TOPIC_TITLES, type GuideTopicId } from '@/lib/guide-topic';
import type { Warning } from '@/lib/warnings';

type Props = { warnings: Warning[]; onOpenTopic: (topicId: GuideTopicId) => void };

export function WarningList({ warnings, onOpenTopic }: Props) {
  if (warnings.length === 0) return null;
  return (
    <Column gap="xs">
      {warnings.map((warning) => (
        <WarningCard key={warning.text} warning={warning} onOpenTopic={onOpenTopic} />
      ))}
    </Column>
  );
}

/** The warning's text is part of the first topic's link; each further topic has its own row. */
function WarningCard({
  warning,
  onOpenTopic,
}: {
  warning: Warning;
  onOpenTopic: Props['onOpenTopic'];
}) {
  const palette = usePalette();
  const isDanger = warning.severity === 'danger';
  const { foreground, container } = tones[isDanger ? 'error' : 'warning'];

  return (
    <View style={[styles.card, { backgroundColor: palette[container] }]}>
      {warning.topicIds.map((topicId, index) => {
        const isFirst = index === 0;
        const linkText = `Read: ${GUIDE_TOPIC_TITLES[topicId]}`;
        return (
          <Touchable
            key={topicId}
            aria-label={
              isFirst
                ? `${isDanger ? 'Danger' : 'Caution'}. ${warning.text}. ${linkText}`
                : linkText
            }
            onPress={() => onOpenTopic(topicId)}
            style={[
              styles.link,
              !isFirst && { borderTopWidth: 1, borderTopColor: palette.background },
            ]}
          >
            <Row gap="sm">
              <View style={styles.icon}>
                {isFirst && (
                  <Icon
                    name={isDanger ? 'alert' : 'alert-circle-outline'}
                    size={24}
                    color={foreground}
                  />
                )}
              </View>
              <Column fill>
                {isFirst && (
                  <AppText variant="button" color={foreground}>
                    {warning.text}
                  </AppText>
                )}
                <AppText variant="small" color="onSurfaceVariant">
                  {linkText}
                </AppText>
              </Column>
              <Icon name="chevron-right" color={foreground} />
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.control },
  link: { justifyContent: 'center', paddingHorizontal: spacing.sm, paddingVertical: 10 },
  icon: { width: 24 },
});
