import type { ReactNode } from 'react';

import { DetailPanel } from '@/components/map/panels/DetailPanel';
import { Button } from '@/components/ui/Button';
import type { Direction } from '@/domain/models';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useSettings } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatUnits';

interface TurnPanelProps {
  directions: Direction[];
  direction: Direction;
}

/** One direction of the turn list, with buttons that step through the others. */
export function TurnPanel({ directions, direction }: TurnPanelProps): ReactNode {
  const { units } = useSettings().settings;
  const index = directions.indexOf(direction);
  return (
    <DetailPanel
      overline={`Turn ${index + 1} of ${directions.length} · At ${formatDistance(direction.atDistanceM, units)}`}
      title={direction.text}
      actions={
        <>
          <StepButton label="Previous" direction={directions[index - 1]} />
          <StepButton label="Next" direction={directions[index + 1]} />
        </>
      }
    />
  );
}

function StepButton({ label, direction }: { label: string; direction?: Direction }): ReactNode {
  const navigation = useDayNavigation();
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} turn`}
      variant="secondary"
      size="compact"
      isDisabled={!direction}
      className="min-w-[45%] grow"
      onPress={() => navigation.navigate('Map', { directionId: direction?.id })}
    />
  );
}
