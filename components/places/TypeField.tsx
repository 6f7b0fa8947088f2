import { useState } from 'react';
import { knownIcon } from '@/components/ui/Icon';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { KIND_LOOKS } from '@/constants/icons';
import { useRecord } from '@/hooks/use-records';
import { TypeGrid } from './TypeGrid';

export function TypeField({ value, onChange }: { value: string; onChange(typeId: string): void }) {
  const type = useRecord('incidentTypes', value);
  const [open, setOpen] = useState(false);
  function pick(typeId: string) {
    setOpen(false);
    onChange(typeId);
  }
  return (
    <>
      <PickerField
        label="Type"
        icon={knownIcon(type?.icon, KIND_LOOKS.incidents.icon)}
        value={type?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Incident type" onClose={() => setOpen(false)}>
          <TypeGrid value={value} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
