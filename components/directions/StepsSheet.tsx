import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { STREET_CREDIT, TURN_ICONS } from '@/constants/directions';
import type { Cue } from '@/domain/directions/guidance';
import { useFormat } from '@/hooks/use-format';

const reached = (cue?: Cue) => (cue && cue.turn !== 'head' ? cue.metres : 0);

export function StepsSheet({ cues, summary, onClose }: { cues: Cue[]; summary: string; onClose(): void }) {
  const format = useFormat();
  return (
    <Sheet title="Steps" subtitle={summary} onClose={onClose}>
      <Rows>
        {cues.map(({ turn, instruction, metres }, index) => (
          <Row
            key={cues.length - index}
            icon={TURN_ICONS[turn]}
            tone={turn === 'arrive' ? 'good' : 'primary'}
            stripe={index === 0 ? 'primary' : undefined}
            title={instruction}
            detail={
              turn === 'head'
                ? `For ${format.distance(metres)}`
                : `After ${format.distance(metres - reached(cues[index - 1]))}`
            }
          />
        ))}
      </Rows>
      <Text variant="secondary">{STREET_CREDIT}</Text>
    </Sheet>
  );
}
