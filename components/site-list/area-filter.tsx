import { FlatList } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { HORIZONTAL_LIST_PROPS } from '@/components/ui/horizontal-list';
import type { Area } from '@/lib/area-tag';
import { formatCount } from '@/lib/text';

type Props = {
  areas: Area[];
  siteCount: number;
  /** Null shows all sites. */
  selectedKey: string | null;
  onSelect: (areaKey: string | null) => void;
};

export function AreaFilter({ areas, siteCount, selectedKey, onSelect }: Props) {
  const options = [
    { key: null, label: 'All', count: siteCount },
    ...areas.map(({ key, label, sites }) => ({ key, label, count: sites.length })),
  ];

  return (
    <FlatList
      {...HORIZONTAL_LIST_PROPS}
      role="radiogroup"
      aria-label="Filter by area"
      data={options}
      keyExtractor={({ key }) => (key === null ? 'all' : `area:${key}`)}
      renderItem={({ item }) => (
        <AreaChip option={item} isSelected={item.key === selectedKey} onSelect={onSelect} />
      )}
      initialNumToRender={4}
      windowSize={3}
    />
  );
}

type ChipProps = {
  option: { key: string | null; label: string; count: number };
  isSelected: boolean;
  onSelect: Props['onSelect'];
};

function AreaChip({ option: { key, label, count }, isSelected, onSelect }: ChipProps) {
  return (
    <Chip
      label={label}
      count={count}
      accessibleName={`${label}, ${formatCount(count, 'site')}`}
      selected={isSelected}
      onPress={() => onSelect(key)}
    />
  );
}
