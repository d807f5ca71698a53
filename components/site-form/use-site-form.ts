import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { SiteInput } from '@/lib/site';
import {
  hasUnsavedChanges,
  siteFormSchema,
  type Draft,
  type SiteFormValues,
} from '@/lib/site-form';

export type SiteForm = UseFormReturn<SiteFormValues, unknown, SiteInput>;

/** Each section subscribes to its own fields, so that an edit re-renders no other section. */
export type SectionProps = { form: SiteForm };

const resolver = valibotResolver(siteFormSchema);

export function useSiteForm(draft: Draft, restoredValues?: SiteFormValues) {
  const form: SiteForm = useForm({
    defaultValues: restoredValues ?? draft.values,
    resolver,
    mode: 'onChange',
    shouldFocusError: false,
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (values) => hasUnsavedChanges(draft, values),
  });
  return { form, hasChanges };
}
