import { AppText } from '@/components/ui/app-text';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Column } from '@/components/ui/stack';
import type { SignalOption } from '@/constants/signal-options';

type Props<Value extends string> = {
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  options: Record<Value, SignalOption>;
  value: Value;
  onChange: (value: Value) => void;
};

/** Pictogram tiles, with the field cue of the selected one beneath. */
export function SignalChoice<Value extends string>({
  label,
  values,
  labels,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <Column gap="xs">
      <ChoiceGroup
        label={label}
        options={values.map((option) => ({
          value: option,
          label: labels[option],
          pictogram: options[option].pictogram,
        }))}
        value={value}
        onChange={onChange}
        columnCount={Math.min(4, values.length)}
        compactColumnCount={values.length === 4 ? 2 : 3}
      />
      <AppText variant="small" color="onSurfaceVariant">
        {options[value].cue}
      </AppText>
    </Column>
  );
}
