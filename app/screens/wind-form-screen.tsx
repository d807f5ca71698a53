import { View } from 'react-native';

import { DiscardDialog } from '@/components/site-form/discard-dialog';
import { FormScrollView, useFormScroll } from '@/components/site-form/form-scroll-view';
import { ScoreBar } from '@/components/site-form/score-bar';
import { useSiteForm } from '@/components/site-form/use-site-form';
import { WindSection } from '@/components/site-form/wind-section';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSaveSite } from '@/lib/data/mutations';
import { useGoBackWhen } from '@/lib/hooks/use-go-back-when';

import type { StackScreenProps } from '../routes';

/** The site form with only its wind section, opened from the layout. */
export function WindFormScreen({ navigation, route }: StackScreenProps<'WindForm'>) {
  const { draft } = route.params;
  const { form, hasChanges } = useSiteForm(draft);
  const { scrollRef, contentRef, createAnchorRef, revealFirstError } = useFormScroll();
  const { mutate: saveSite, isPending, isSuccess, error } = useSaveSite();

  useGoBackWhen(isSuccess);

  const submitForm = () =>
    void form.handleSubmit(
      (input) => saveSite({ siteId: draft.siteId, input }),
      revealFirstError,
    )();

  return (
    <Screen>
      <ScreenHeader title="Set wind" backLabel="Cancel" onBack={navigation.goBack} />
      <FormScrollView scrollRef={scrollRef} contentRef={contentRef}>
        <View ref={createAnchorRef('windFromText')} collapsable={false}>
          <WindSection form={form} />
        </View>
      </FormScrollView>
      <ScoreBar
        form={form}
        isDisabled={isPending || isSuccess}
        saveError={error}
        onSave={submitForm}
      />
      <DiscardDialog hasChanges={hasChanges && !isSuccess} />
    </Screen>
  );
}
