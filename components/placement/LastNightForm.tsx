import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChooseOne } from '@/components/ui/Choices';
import { WhenField } from '@/components/ui/WhenField';
import { counted } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import { addDays, laterOf } from '@/domain/local-time';
import { unitOf, untilWords } from '@/domain/placement/stay-words';
import { day } from '@/domain/records/fields';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { bookingNight } from '@/domain/stays';
import { useReading } from '@/hooks/placement/use-reading';
import { PartyScopePicker } from './PartyScopePicker';

const USUAL_NIGHTS = [1, 3, 7, 30];

interface Props {
  stay: Reservation;
  item: InventoryItem;
  inParty: boolean;
  busy: boolean;
  onSave(endDate: string, wholeParty: boolean): void;
}

export function LastNightForm({ stay, item, inParty, busy, onSave }: Props) {
  const { now, timezone, format } = useReading();
  const tonight = laterOf(bookingNight(item.checkOut, now, timezone), stay.startDate);
  const [endDate, setEndDate] = useState(laterOf(stay.endDate, tonight));
  const [wholeParty, setWholeParty] = useState(false);
  const lengths = USUAL_NIGHTS.map((count) => ({ label: counted(count, 'night'), value: addDays(tonight, count - 1) }));
  return (
    <>
      <ChooseOne label="From tonight" options={lengths} value={endDate} onChange={setEndDate} />
      <WhenField
        label="Last night"
        mode="date"
        hint={`Holds the ${unitOf(item)} ${untilWords(endDate, item, format)}.`}
        min={tonight}
        max={addDays(tonight, LIMITS.stayNights - 1)}
        value={endDate}
        onChange={(date) => day.safeParse(date).success && setEndDate(date)}
      />
      {inParty && <PartyScopePicker wholeParty={wholeParty} onChange={setWholeParty} />}
      <Button label="Save last night" busy={busy} onPress={() => onSave(endDate, inParty && wholeParty)} />
    </>
  );
}
