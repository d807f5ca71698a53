import { useDeferredValue } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { typography } from '@/constants/theme';
import { useAreas } from '@/lib/data/queries';
import { suggestSiteName } from '@/lib/suggestions';

import { AreaSuggestions } from './area-suggestions';
import type { SectionProps } from './use-site-form';

export function NameField({ form }: SectionProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'name' });

  return (
    <TextField
      label="Name"
      placeholder="Name it"
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      returnKeyType="done"
      style={field.value !== '' && styles.name}
      accessory={
        field.value.trim() === '' && <NameSuggestion form={form} onSelect={field.onChange} />
      }
    />
  );
}

function NameSuggestion({ form, onSelect }: SectionProps & { onSelect: (name: string) => void }) {
  const areas = useAreas();
  const name = useWatch({
    control: form.control,
    name: 'areaTag',
    compute: (areaText) => suggestSiteName(areas, areaText),
  });

  return (
    <Chip
      icon="plus"
      label={name}
      accessibleName={`Name it ${name}`}
      onPress={() => onSelect(name)}
    />
  );
}

export function AreaField({ form }: SectionProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'areaTag' });
  // The keystroke shows first; the suggestions follow.
  const deferredText = useDeferredValue(field.value);

  return (
    <TextField
      label="Area"
      placeholder="Valley, lake or trail"
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    >
      <AreaSuggestions form={form} areaText={deferredText} onSelect={field.onChange} />
    </TextField>
  );
}

export function NotesField({ form }: SectionProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'notes' });

  return (
    <TextField
      multiline
      label="Notes"
      placeholder="Anything to remember next time"
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: typography.subheading.fontFamily, fontSize: typography.subheading.fontSize },
});
