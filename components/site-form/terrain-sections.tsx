import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/app-text';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Column } from '@/components/ui/stack';
import {
  GROUND_OPTIONS,
  TREE_COVER_OPTIONS,
  WATER_DISTANCE_OPTIONS,
  WATER_TYPE_OPTIONS,
} from '@/constants/signal-options';
import { useUnits } from '@/lib/data/queries';
import {
  GROUND_LABELS,
  TREE_COVER_LABELS,
  WATER_DISTANCE_LABELS,
  WATER_TYPE_LABELS,
} from '@/lib/signal-text';
import {
  GROUND_TYPES,
  TREE_COVERS,
  WATER_DISTANCES,
  WATER_TYPES,
  type WaterDistance,
} from '@/lib/site';

import { FormSection } from './form-section';
import { SignalChoice } from './signal-choice';
import type { SectionProps } from './use-site-form';

export function GroundSection({ form }: SectionProps) {
  const { field } = useController({ control: form.control, name: 'ground' });

  return (
    <FormSection form={form} title="Ground" factors={['ground']}>
      <SignalChoice
        label="Ground"
        values={GROUND_TYPES}
        labels={GROUND_LABELS}
        options={GROUND_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </FormSection>
  );
}

export function WaterSection({ form }: SectionProps) {
  const units = useUnits();
  const { field: distance } = useController({ control: form.control, name: 'waterDistance' });
  const { field: type } = useController({ control: form.control, name: 'waterType' });

  const setDistance = (waterDistance: WaterDistance) => {
    distance.onChange(waterDistance);
    if (waterDistance === 'none') type.onChange('none');
  };

  return (
    <FormSection form={form} title="Water" factors={['water']}>
      <SignalChoice
        label="Distance to water"
        values={WATER_DISTANCES}
        labels={WATER_DISTANCE_LABELS[units]}
        options={WATER_DISTANCE_OPTIONS}
        value={distance.value}
        onChange={setDistance}
      />
      {distance.value !== 'none' && (
        <SignalChoice
          label="Type of water"
          values={WATER_TYPES}
          labels={WATER_TYPE_LABELS}
          options={WATER_TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
      )}
    </FormSection>
  );
}

export function TreeCoverSection({ form }: SectionProps) {
  const { field } = useController({ control: form.control, name: 'treeCover' });

  return (
    <FormSection form={form} title="Tree cover" factors={['treeCover']}>
      <SignalChoice
        label="Tree cover"
        values={TREE_COVERS}
        labels={TREE_COVER_LABELS}
        options={TREE_COVER_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </FormSection>
  );
}

export function HazardSection({ form }: SectionProps) {
  return (
    <FormSection form={form} title="Hazards" factors={['deadTreeHazard', 'lowPoint']}>
      <HazardField
        form={form}
        name="deadTreeHazard"
        label="Dead trees"
        question="Could a dead tree or limb reach the tent?"
        cue="Look up for bare trunks, broken tops and hanging limbs."
      />
      <HazardField
        form={form}
        name="lowPoint"
        label="Low point"
        question="Is it in a hollow or basin?"
        cue="The ground rises around it, so cold air and rain collect."
      />
    </FormSection>
  );
}

type HazardProps = SectionProps & {
  name: 'deadTreeHazard' | 'lowPoint';
  label: string;
  question: string;
  cue: string;
};

function HazardField({ form, name, label, question, cue }: HazardProps) {
  const { field } = useController({ control: form.control, name });
  const options = [
    { value: false, label: 'No', accessibleName: `${label}: no` },
    { value: true, label: 'Yes', accessibleName: `${label}: yes` },
  ];

  return (
    <Column gap="xs">
      <Column>
        <AppText variant="button">{question}</AppText>
        <AppText variant="small" color="onSurfaceVariant">
          {cue}
        </AppText>
      </Column>
      <ChoiceGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Column>
  );
}
