import type { OptionField, OptionValue } from '../../games/types';
import { RowPanel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';

interface OptionControlProps {
  field: OptionField;
  value: OptionValue | undefined;
  onChange(value: OptionValue): void;
}

export function OptionControl({ field, value, onChange }: OptionControlProps) {
  if (field.kind === 'switch') {
    return (
      <RowPanel>
        <SwitchRow
          label={field.label}
          description={field.description}
          value={value === true}
          onChange={onChange}
        />
      </RowPanel>
    );
  }
  return (
    <Section title={field.label}>
      <SegmentedControl
        label={field.label}
        segments={field.choices}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
