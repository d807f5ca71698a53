import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SitePhoto } from '@/components/photo/site-photo';
import { ScoreBreakdown } from '@/components/score/score-breakdown';
import { WarningList } from '@/components/score/warning-list';
import { DeleteSiteButton } from '@/components/site-detail/delete-site-button';
import { LayoutPreview } from '@/components/site-detail/layout-preview';
import { PositionDetails } from '@/components/site-detail/position-details';
import { SignalGrid } from '@/components/site-detail/signal-grid';
import { SiteSummary } from '@/components/site-detail/site-summary';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { getAreaKey } from '@/lib/area-tag';
import { useUpdateAppState } from '@/lib/data/mutations';
import { useArea, useSetting, useSite } from '@/lib/data/queries';
import { useGoBackWhen } from '@/lib/hooks/use-go-back-when';
import { getSitePosition } from '@/lib/position';
import { useServices } from '@/lib/services/context';
import { createDraftFromSite, createEditDraft, type Draft } from '@/lib/site-form';
import { getWarnings } from '@/lib/warnings';

import type { StackScreenProps } from '../routes';

const MAX_PHOTO_HEIGHT = 220;

export function SiteDetailScreen({ navigation, route }: StackScreenProps<'SiteDetail'>) {
  const { siteId } = route.params;
  const { createId } = useServices();
  const { height } = useWindowDimensions();
  const site = useSite(siteId);
  const area = useArea(site?.areaTag ? getAreaKey(site.areaTag) : null);
  const isActive = useSetting('activeSiteId') === siteId;
  const updateAppState = useUpdateAppState();

  useGoBackWhen(!site);
  if (!site) return null;

  const { photoUri } = site;
  const position = getSitePosition(site);
  const openLayout = () => navigation.navigate('Layout', { siteId });
  const openForm = (draft: Draft) => {
    // A second tap during the transition would replace the open form's draft.
    if (navigation.isFocused()) navigation.navigate('SiteForm', { draft });
  };

  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        action={
          <Row gap="xxs">
            {isActive && (
              <Button
                variant="text"
                label="Clear active"
                onPress={() => updateAppState({ activeSiteId: null })}
              />
            )}
            <Button
              variant="text"
              icon="pencil-outline"
              label="Edit"
              onPress={() => openForm(createEditDraft(site))}
            />
          </Row>
        }
      />
      <ScrollView>
        {photoUri ? (
          <Touchable
            aria-label="View photo"
            onPress={() => navigation.navigate('Photo', { photoUri })}
          >
            <SitePhoto
              photoUri={photoUri}
              variant="cover"
              style={{ height: Math.min(MAX_PHOTO_HEIGHT, height / 4) }}
            />
          </Touchable>
        ) : (
          <SitePhoto photoUri={null} variant="cover" style={styles.placeholder} />
        )}
        <Column gap="md" style={styles.content}>
          <SiteSummary site={site} area={area} isActive={isActive} />

          <Divider />
          <ScoreBreakdown signals={site} />
          <WarningList
            warnings={getWarnings(site)}
            onOpenTopic={(topicId) => navigation.navigate('GuideTopic', { topicId })}
          />
          <LayoutPreview site={site} onPress={openLayout} />
          <SignalGrid signals={site} />
          <Divider />
          <Column gap="xxs">
            <AppText role="heading" variant="overline">
              Position
            </AppText>
            {position ? (
              <PositionDetails
                key={site.updatedAt}
                position={position}
                accuracyM={site.positionAccuracyM}
              />
            ) : (
              <AppText color="onSurfaceVariant">Not recorded</AppText>
            )}
          </Column>
          {site.notes !== '' && (
            <Column gap="xxs">
              <AppText role="heading" variant="overline">
                Notes
              </AppText>
              <AppText selectable>{site.notes}</AppText>
            </Column>
          )}
          <Divider />
          <Column gap="xs">
            {area && area.sites.length > 1 && (
              <Button
                icon="scale-balance"
                label={`Compare ${area.sites.length} spots`}
                onPress={() => navigation.navigate('AreaComparison', { areaKey: area.key })}
              />
            )}
            <Button
              icon="plus"
              label="Another spot here"
              onPress={() => openForm(createDraftFromSite(createId(), site))}
            />
            <DeleteSiteButton site={site} />
          </Column>
        </Column>
      </ScrollView>
      <ScreenFooter>
        <Row>
          {isActive ? (
            <Button
              fill
              icon="format-list-checks"
              label="Checklist"
              onPress={() => navigation.navigate('Checklist')}
            />
          ) : (
            <Button
              fill
              icon="flag-outline"
              label="Set active"
              onPress={() => updateAppState({ activeSiteId: siteId })}
            />
          )}
          <Button fill variant="primary" icon="tent" label="Layout" onPress={openLayout} />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 112 },
  content: { padding: spacing.gutter, paddingTop: spacing.md },
});
