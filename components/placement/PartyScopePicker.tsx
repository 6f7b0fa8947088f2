import { ChooseOne } from '@/components/ui/Choices';

const OPTIONS = [
  { value: false, label: 'This person' },
  { value: true, label: 'Everyone placed together' },
];

interface Props {
  hint?: string;
  wholeParty: boolean;
  onChange(wholeParty: boolean): void;
}

export function PartyScopePicker({ hint, wholeParty, onChange }: Props) {
  return <ChooseOne label="For whom" hint={hint} options={OPTIONS} value={wholeParty} onChange={onChange} />;
}
