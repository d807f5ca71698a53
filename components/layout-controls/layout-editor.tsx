import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { LayoutDiagram } from '@/components/layout-diagram/layout-diagram';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { IconText } from '@/components/ui/icon-text';
import { ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useSetting } from '@/lib/data/queries';
import { describeDoorHint, getDoorHint } from '@/lib/door-hint';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import {
  getDoorBearing,
  getMarker,
  rotateTent,
  setMarker,
  type Layout,
  type Marker,
  type MarkerId,
} from '@/lib/layout';
import { getMarkerRadius, nudgeMarker } from '@/lib/plan-geometry';
import { useServices } from '@/lib/services/context';
import type { Site } from '@/lib/site';
import { explainSuggestion, suggestTentRotation } from '@/lib/tent-rotation';
import { describeHour, getHourWind, type WindHour } from '@/lib/wind-hint';

import { DoorHintBanner } from './door-hint-banner';
import { LayoutToolbar } from './layout-toolbar';
import { MarkerControls } from './marker-controls';
import { OvernightWind } from './overnight-wind';
import { PitchAdvice } from './pitch-advice';
import { RotationControls } from './rotation-controls';
import { useLayoutEditor } from './use-layout-editor';

const MAX_DIAGRAM_SIZE = 420;
/** On the smallest phones: the status bar, header, hint, footer and the top edge of the toolbar. */
const CHROME_HEIGHT = 296;

type Props = {
  site: Site;
  storedLayout: Layout;
  onBack: () => void;
  onEditWind: () => void;
  onAlign: (doorBearingDeg: number) => void;
  onOpenNightAirTopic: () => void;
};

export function LayoutEditor({
  site,
  storedLayout,
  onBack,
  onEditWind,
  onAlign,
  onOpenNightAirTopic,
}: Props) {
  const { haptics } = useServices();
  const window = useWindowDimensions();
  const isWindHintEnabled = useSetting('windHintEnabled');
  const { layout, canUndo, updateLayout, undoChange } = useLayoutEditor(storedLayout);
  const [draggedRotationDeg, setDraggedRotationDeg] = useState<number | null>(null);
  const [selectedMarkerId, setSelectedMarkerId] = useState<MarkerId | null>(null);
  const [previewHour, setPreviewHour] = useState<WindHour | null>(null);
  const [suggestion, setSuggestion] = useState<{ site: Site; doorBearingDeg: number } | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  const signals = previewHour ? { ...site, ...getHourWind(previewHour) } : site;
  const doorBearingDeg = getDoorBearing({
    doorSide: layout.doorSide,
    tentRotationDeg: draggedRotationDeg ?? layout.tentRotationDeg,
  });
  const hint = getDoorHint(doorBearingDeg, signals.windFromDeg);
  const selectedMarker = selectedMarkerId === null ? null : getMarker(layout, selectedMarkerId);
  // The reason is shown until the door or the wind changes.
  const suggestionReason =
    suggestion?.site === site && suggestion.doorBearingDeg === doorBearingDeg
      ? explainSuggestion(site)
      : null;
  useAnnouncement(suggestionReason);

  const showRotationStep = (tentRotationDeg: number) => {
    haptics.playTick();
    setDraggedRotationDeg(tentRotationDeg);
  };
  const setRotation = (tentRotationDeg: number) => {
    setDraggedRotationDeg(null);
    updateLayout((current) => ({ ...current, tentRotationDeg }));
  };
  const rotateByStep = (deltaDeg: number) => {
    haptics.playTick();
    updateLayout((current) => rotateTent(current, deltaDeg));
  };
  const applySuggestion = () => {
    const result = suggestTentRotation(site, layout.doorSide);
    haptics.playTick();
    setPreviewHour(null);
    setSuggestion({ site, doorBearingDeg: result?.doorBearingDeg ?? doorBearingDeg });
    if (result) setRotation(result.tentRotationDeg);
  };
  const updateMarker = (markerId: MarkerId, marker: Marker | null) => {
    if (!marker) setSelectedMarkerId(null);
    updateLayout((current) => setMarker(current, markerId, marker));
  };
  const undoLastChange = () => {
    // Undo can shift the tree indexes that the selection refers to.
    setSelectedMarkerId(null);
    undoChange();
  };
  const selectHour = (hour: WindHour | null) => {
    setPreviewHour(hour);
    if (hour) scrollRef.current?.scrollTo({ y: 0 });
  };
  const editWind = () => {
    setPreviewHour(null);
    onEditWind();
  };

  return (
    <>
      <ScreenHeader
        title="Layout"
        onBack={onBack}
        action={
          <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={undoLastChange} />
        }
      />
      <DoorHintBanner
        hint={hint}
        detail={previewHour ? describeHour(previewHour) : describeDoorHint(hint, site)}
      />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <LayoutDiagram
          size={Math.min(
            MAX_DIAGRAM_SIZE,
            window.width - spacing.xs,
            window.height - CHROME_HEIGHT,
          )}
          signals={signals}
          layout={layout}
          selectedMarkerId={selectedMarkerId}
          onRotationStep={showRotationStep}
          onRotationEnd={setRotation}
          onSelectMarker={setSelectedMarkerId}
          onMoveMarker={updateMarker}
        />
        <Column gap="sm" style={styles.details}>
          {previewHour && (
            <Chip icon="close" label="End the preview" onPress={() => setPreviewHour(null)} />
          )}
          <LayoutToolbar
            signals={site}
            layout={layout}
            onUpdate={updateLayout}
            onSelectMarker={setSelectedMarkerId}
            onEditWind={editWind}
          />
          <PitchAdvice
            signals={site}
            doorBearingDeg={doorBearingDeg}
            hasMarkers={layout.trees.length > 0 || layout.water !== null}
            onOpenNightAirTopic={onOpenNightAirTopic}
          />
          {isWindHintEnabled && (
            <OvernightWind
              site={site}
              doorBearingDeg={doorBearingDeg}
              selectedHour={previewHour}
              onSelectHour={selectHour}
            />
          )}
        </Column>
      </ScrollView>
      <ScreenFooter>
        {suggestionReason && <IconText icon="auto-fix" color="onSurface" text={suggestionReason} />}
        {selectedMarkerId !== null && selectedMarker ? (
          <MarkerControls
            markerId={selectedMarkerId}
            onNudge={(bearingDeg) =>
              updateMarker(
                selectedMarkerId,
                nudgeMarker(selectedMarker, bearingDeg, getMarkerRadius(selectedMarkerId)),
              )
            }
            onRemove={() => updateMarker(selectedMarkerId, null)}
            onDone={() => setSelectedMarkerId(null)}
          />
        ) : (
          <RotationControls
            doorBearingDeg={doorBearingDeg}
            onRotate={rotateByStep}
            onSuggest={applySuggestion}
            onAlign={() => onAlign(doorBearingDeg)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxs, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  details: { paddingHorizontal: spacing.gutter },
});
