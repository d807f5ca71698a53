import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/ui/chip';
import { HorizontalList } from '@/components/ui/horizontal-list';
import { useAreas } from '@/lib/data/queries';
import { useNow } from '@/lib/hooks/use-now';
import { filterAreaSuggestions, rankAreas, suggestNewArea } from '@/lib/suggestions';

import type { SectionProps, SiteForm } from './use-site-form';

type Props = SectionProps & { areaText: string; onSelect: (areaTag: string) => void };

/** Memoized by hand: React Compiler would measure the distance to every site on each keystroke. */
function useRankedAreas(form: SiteForm) {
  const areas = useAreas();
  const position = useWatch({ control: form.control, name: 'position' });
  return useMemo(() => rankAreas(areas, position), [areas, position]);
}

export function AreaSuggestions({ form, areaText, onSelect }: Props) {
  const now = useNow();
  const rankedAreas = useRankedAreas(form);
  const suggestions = filterAreaSuggestions(rankedAreas, areaText);
  const newArea = areaText === '' ? suggestNewArea(rankedAreas, now) : null;
  if (suggestions.length === 0 && !newArea) return null;

  return (
    <HorizontalList>
      {suggestions.map(({ label, isNearby }) => (
        <Chip
          key={label}
          icon={isNearby ? 'map-marker-radius-outline' : 'tag-outline'}
          label={label}
          accessibleName={isNearby ? `Area ${label}, nearby` : `Area ${label}`}
          onPress={() => onSelect(label)}
        />
      ))}
      {newArea && (
        <Chip
          icon="plus"
          label={newArea}
          accessibleName={`New area ${newArea}`}
          onPress={() => onSelect(newArea)}
        />
      )}
    </HorizontalList>
  );
}
