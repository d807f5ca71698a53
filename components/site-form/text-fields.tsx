import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { HorizontalList } from '@/components/ui/horizontal-list';
import { TextField } from '@/components/ui/text-field';
import { typography } from '@/constants/theme';
import { useAreas } from '@/lib/data/queries';
import { useNow } from '@/lib/hooks/use-now';
import {
  filterAreaSuggestions,
  rankAreas,
  suggestNewArea,
  suggestSiteName,
} from '@/lib/suggestions';

import type { SectionProps, SiteForm } from './use-site-form';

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

/** Memoized by hand: React Compiler would measure the distance to every site on each keystroke. */
function useRankedAreas(form: SiteForm) {
  const areas = useAreas();
  const position = useWatch({ control: form.control, name: 'position' });
  return useMemo(() => rankAreas(areas, position), [areas, position]);
}

export function AreaField({ form }: SectionProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'areaTag' });
  const rankedAreas = useRankedAreas(form);
  const suggestions = filterAreaSuggestions(rankedAreas, field.value);
  const today = useNow();
  const newArea = field.value === '' ? suggestNewArea(rankedAreas, today) : null;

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
      {(suggestions.length > 0 || newArea) && (
        <HorizontalList>
          {suggestions.map(({ label, isNearby }) => (
            <Chip
              key={label}
              icon={isNearby ? 'map-marker-radius-outline' : 'tag-outline'}
              label={label}
              accessibleName={isNearby ? `Area ${label}, nearby` : `Area ${label}`}
              onPress={() => field.onChange(label)}
            />
          ))}
          {newArea && (
            <Chip
              icon="plus"
              label={newArea}
              accessibleName={`New area ${newArea}`}
              onPress={() => field.onChange(newArea)}
            />
          )}
        </HorizontalList>
      )}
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
