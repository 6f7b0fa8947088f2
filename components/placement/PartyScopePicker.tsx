import { ChooseOne } from '@/components/ui/Choices';

const OPTIONS = [
  { value: false, label: 'This person' },
  { value: true, label: 'Everyone placed together' },
];

interface Props {
  wholeParty: boolean;
  onChange(wholeParty: boolean): void;
}

export function PartyScopePicker({ wholeParty, onChange }: Props) {
  return <ChooseOne label="For whom" options={OPTIONS} value={wholeParty} onChange={onChange} />;
}
