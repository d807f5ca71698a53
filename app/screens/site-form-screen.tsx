import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { DiscardDialog } from '@/components/site-form/discard-dialog';
import { FormScrollView, useFormScroll } from '@/components/site-form/form-scroll-view';
import { PhotoField } from '@/components/site-form/photo-field';
import { PositionField } from '@/components/site-form/position-field';
import { ScoreBar } from '@/components/site-form/score-bar';
import { SlopeSection } from '@/components/site-form/slope-section';
import {
  GroundSection,
  HazardSection,
  TreeCoverSection,
  WaterSection,
} from '@/components/site-form/terrain-sections';
import { AreaField, NameField, NotesField } from '@/components/site-form/text-fields';
import { usePhotoCapture } from '@/components/site-form/use-photo-capture';
import { useSiteForm } from '@/components/site-form/use-site-form';
import { useStoredDraft } from '@/components/site-form/use-stored-draft';
import { WindSection } from '@/components/site-form/wind-section';
import { Divider } from '@/components/ui/divider';
import { IconText } from '@/components/ui/icon-text';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSaveSite } from '@/lib/data/mutations';
import { useServices } from '@/lib/services/context';
import { hasManualSlope } from '@/lib/slope-measurement';

import type { StackScreenProps } from '../routes';

export function SiteFormScreen({ navigation, route }: StackScreenProps<'SiteForm'>) {
  const { draft, restoredValues, measurement } = route.params;
  const isNewSite = draft.baseUpdatedAt === null;
  const isRestored = restoredValues !== undefined;
  const { location } = useServices();
  const { form, hasChanges } = useSiteForm(draft, restoredValues);
  const { scrollRef, contentRef, createAnchorRef, revealFirstError } = useFormScroll();
  const { mutate: saveSite, isPending, isSuccess, error } = useSaveSite();
  const { saveDraft, discardDraft } = useStoredDraft({
    form,
    draft,
    isAutosaveEnabled: !isPending && !isSuccess,
  });
  const photoCapture = usePhotoCapture({
    isRestored,
    saveDraft,
    onPhoto: (photoUri) => form.setValue('photoUri', photoUri),
  });

  useEffect(() => {
    if (!measurement) return;
    form.setValue('slopeDeg', measurement.slopeDeg);
    if (measurement.slopeHeadingDeg === null) return;
    form.setValue('slopeHeadingText', String(measurement.slopeHeadingDeg), {
      shouldValidate: true,
    });
  }, [form, measurement]);

  // Navigates from an effect, after the discard dialog has released its guard.
  useEffect(() => {
    if (!isSuccess) return;
    if (!isNewSite) return navigation.goBack();
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { name: 'SiteDetail', params: { siteId: draft.siteId } },
        ],
      }),
    );
  }, [isSuccess, isNewSite, navigation, draft.siteId]);

  const submitForm = () => {
    Keyboard.dismiss();
    void form.handleSubmit(
      (input) => saveSite({ siteId: draft.siteId, input }),
      revealFirstError,
    )();
  };

  const measureSlope = async () => {
    await location.requestPermission();

    navigation.navigate('SlopeMeasurement', {
      asksBeforeReplacing: hasManualSlope(form.getValues(), measurement),
    });
  };

  return (
    <Screen>
      <ScreenHeader
        title={isNewSite ? 'New site' : 'Edit site'}
        backLabel="Cancel"
        onBack={navigation.goBack}
      />
      <FormScrollView scrollRef={scrollRef} contentRef={contentRef}>
        {isRestored && (
          <IconText icon="history" text="Picked up where you left off. Not saved yet." />
        )}
        <PhotoField form={form} capture={photoCapture} />
        <View ref={createAnchorRef('name')} collapsable={false}>
          <NameField form={form} />
        </View>
        <PositionField form={form} startsAutomatically={isNewSite && !isRestored} />
        <View ref={createAnchorRef('areaTag')} collapsable={false}>
          <AreaField form={form} />
        </View>

        <View ref={createAnchorRef('slopeHeadingText')} collapsable={false}>
          <SlopeSection
            form={form}
            measurement={measurement}
            onMeasure={() => void measureSlope()}
          />
        </View>
        <View ref={createAnchorRef('windFromText')} collapsable={false}>
          <WindSection form={form} />
        </View>
        <GroundSection form={form} />
        <WaterSection form={form} />
        <TreeCoverSection form={form} />
        <HazardSection form={form} />
        <Divider />
        <View ref={createAnchorRef('notes')} collapsable={false}>
          <NotesField form={form} />
        </View>
      </FormScrollView>
      <ScoreBar
        form={form}
        isDisabled={isPending || isSuccess || photoCapture.isBusy}
        saveError={error}
        onSave={submitForm}
      />
      <DiscardDialog hasChanges={hasChanges && !isSuccess} onLeave={discardDraft} />
    </Screen>
  );
}
