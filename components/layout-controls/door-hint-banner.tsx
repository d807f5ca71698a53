import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { usePalette } from '@/components/ui/theme';
import { radii, spacing, tones } from '@/constants/theme';
import { formatDoorHint, type DoorHint } from '@/lib/door-hint';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useSingleLineFontSize } from '@/lib/hooks/use-single-line-font-size';

import { DOOR_STATUS_STYLES } from './door-status-style';

const HORIZONTAL_CHROME = 78;
const LONGEST_HINT_EM = 18;

export function DoorHintBanner({ hint, detail }: { hint: DoorHint; detail: string }) {
  const palette = usePalette();

  const { tone, icon } = DOOR_STATUS_STYLES[hint.status];
  const { foreground, container } = tones[tone];
  const text = formatDoorHint(hint);
  // Every hint fits on one line, so that the diagram below does not shift during a drag.
  const fontSize = useSingleLineFontSize('subheading', LONGEST_HINT_EM, HORIZONTAL_CHROME);
  useAnnouncement(text);

  return (
    <View accessible role="status" style={[styles.banner, { backgroundColor: palette[container] }]}>
      <Icon name={icon} size={24} color={foreground} />
      <Column fill>
        <AppText
          variant="subheading"
          color={foreground}
          maxFontSizeMultiplier={1.4}
          style={{ fontSize }}
        >
          {text}
        </AppText>
        <AppText variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
          {detail}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
