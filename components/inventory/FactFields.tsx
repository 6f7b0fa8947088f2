import { upperFirst } from 'es-toolkit';
import { ChooseMany, ChooseOne } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { Pair } from '@/components/ui/Pair';
import { Section } from '@/components/ui/Section';
import { FIELD_LABELS, NOT_KNOWN } from '@/domain/inventory/facts';
import { GROUPS_SERVED } from '@/domain/records/shelter';
import { useItemField, type ItemControl } from '@/hooks/inventory/use-item-field';

const GROUPS = GROUPS_SERVED.map((value) => ({ value, label: upperFirst(value) }));
const QUESTIONS = ['pets', 'couples', 'stepFree', 'idRequired'] as const;
const AGES = ['minAge', 'maxAge'] as const;
const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: NOT_KNOWN },
];

const Question = ({ control, name }: { control: ItemControl; name: (typeof QUESTIONS)[number] }) => (
  <ChooseOne {...useItemField(control, name)} options={ANSWERS} />
);

export function FactFields({ control }: { control: ItemControl }) {
  const serves = useItemField(control, 'serves');
  return (
    <>
      <Section title="Who can stay" />
      <ChooseMany
        {...serves}
        options={GROUPS}
        hint="Choose none if this is not known."
        value={serves.value ?? []}
        onChange={(groups) => serves.onChange(groups.length > 0 ? groups : null)}
      />
      <Pair>
        {AGES.map((name) => (
          <FormField
            key={name}
            numeric
            control={control}
            name={name}
            label={FIELD_LABELS[name]}
            placeholder={NOT_KNOWN}
          />
        ))}
      </Pair>
      {QUESTIONS.map((name) => (
        <Question key={name} control={control} name={name} />
      ))}
    </>
  );
}
