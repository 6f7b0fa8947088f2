import { range } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChooseOne } from '@/components/ui/Choices';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pair } from '@/components/ui/Pair';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { WhenField } from '@/components/ui/WhenField';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { availability } from '@/domain/inventory/capacity';
import { changeProblems, describeChange, previewChange } from '@/domain/inventory/capacity-changes';
import { describeSpace } from '@/domain/inventory/overview';
import { LIMITS } from '@/domain/limits';
import { addDays, laterOf } from '@/domain/local-time';
import { unitOf } from '@/domain/placement/stay-words';
import type { InventoryItem } from '@/domain/records/shelter';
import { Refusal } from '@/domain/refusal';
import { useReading } from '@/hooks/placement/use-reading';
import { useTask } from '@/hooks/use-task';
import { performAction } from '@/services/placement/perform';

const AMOUNTS = [5, 10, 15];
const NIGHTS_OFFERED = 6;
const OTHER_DATES = 'other';

interface Props {
  item: InventoryItem;
  onClose(): void;
}

function CapacityForm({ item, onClose }: Props) {
  const workspace = useWorkspace();
  const toast = useToast();
  const { now, timezone, format } = useReading();
  const { night: tonight, capacity } = availability(item, now, timezone);
  const [chosen, setChosen] = useState({ sign: 1, amount: 5, from: tonight, to: tonight, dated: false });
  const choose = (part: Partial<typeof chosen>) => setChosen({ ...chosen, ...part });
  const { sign, amount, dated } = chosen;
  // The night may turn while the sheet is open.
  const { from, to } = dated ? chosen : { from: tonight, to: laterOf(chosen.to, tonight) };
  const change = { from, to, delta: sign * amount };
  const problems = changeProblems(item, change, tonight);
  const sound = Object.keys(problems).length === 0;
  const after = previewChange(item, change, now, timezone);
  const units = `${unitOf(item)}s`;
  const nights = range(NIGHTS_OFFERED).map((ahead) => addDays(tonight, ahead));

  /** An open sheet would hide the late answer and invite a second Save, which would open the same beds twice. */
  function leaveUnanswered(error: unknown) {
    if (!(error instanceof Refusal && error.reason === 'unconfirmed')) throw error;
    toast({ message: error.message, tone: 'info' });
  }

  const { run, busy, error } = useTask(
    async () => {
      await performAction(workspace, 'addCapacityChange', { inventoryId: item.id, change }).then(
        () => toast({ message: `Saved: ${describeChange(change, tonight, format)}` }),
        leaveUnanswered,
      );
      onClose();
    },
    { inline: true },
  );

  return (
    <>
      <ChooseOne
        label="Change"
        options={[
          { value: 1, label: `More ${units}`, icon: 'plus' },
          { value: -1, label: `Fewer ${units}`, icon: 'minus' },
        ]}
        value={sign}
        onChange={(sign) => choose({ sign })}
      />
      <Stepper
        label="How many"
        min={1}
        max={LIMITS.capacity}
        value={amount}
        error={problems.delta}
        onChange={(amount) => choose({ amount })}
      />
      <Inline wrap>
        {AMOUNTS.filter((amount) => sign > 0 || amount < capacity).map((amount) => (
          <Chip key={amount} role="button" label={String(amount)} onPress={() => choose({ amount })} />
        ))}
        {sign < 0 && <Chip role="button" label={`All ${capacity}`} onPress={() => choose({ amount: capacity })} />}
      </Inline>
      <ChooseOne
        label="Until"
        options={[
          ...nights.map((value) => ({ value, label: value === tonight ? 'Tonight' : format.weekday(value) })),
          { value: OTHER_DATES, label: 'Other dates' },
        ]}
        value={dated ? OTHER_DATES : to}
        onChange={(to) => choose(to === OTHER_DATES ? { dated: true } : { dated: false, from: tonight, to })}
      />
      {dated && (
        <Pair>
          <WhenField
            mode="date"
            label="First night"
            min={tonight}
            value={from}
            error={problems.from}
            onChange={(from) => choose({ from, to: laterOf(from, to) })}
          />
          <WhenField
            mode="date"
            label="Last night"
            min={from}
            value={to}
            error={problems.to}
            onChange={(to) => choose({ to })}
          />
        </Pair>
      )}
      {sound && (
        <Notice
          tone={after.over > 0 ? 'waiting' : 'primary'}
          title={`${from === tonight ? 'Tonight' : format.fullDate(from)} would have ${describeSpace(after)}`}
          detail={
            after.over > 0
              ? 'Everyone keeps their place until you move or release them.'
              : `Back to usual on ${format.fullDate(addDays(to, 1))}.`
          }
        />
      )}
      <Notice title={error} />
      <Button label="Save change" busy={busy} disabled={!sound} onPress={run} />
    </>
  );
}

export const CapacitySheet = (props: Props) => (
  <Sheet title="Change capacity" subtitle={props.item.name} onClose={props.onClose}>
    <CapacityForm {...props} />
  </Sheet>
);
