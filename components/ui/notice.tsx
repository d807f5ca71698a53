import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/lib/hooks/use-announcement';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { usePalette } from './theme';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Actions, usually chips. */
  children?: ReactNode;
};

/** A message about something that just happened. It is announced when it appears. */
export function Notice({ tone, icon, title, detail, children }: Props) {
  const palette = usePalette();
  const { foreground, container } = tones[tone];
  useAnnouncement(detail ? `${title}. ${detail}` : title);

  return (
    <View role="status" style={[styles.notice, { backgroundColor: palette[container] }]}>
      <Icon name={icon} size={22} color={foreground} />
      <Column fill>
        <AppText variant="button" color={foreground}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="small" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
        {children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  actions: { marginTop: spacing.xs },
});
