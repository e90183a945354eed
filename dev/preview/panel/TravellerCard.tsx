import type { ReactNode } from 'react';

import { formatDistance } from '@/utils/formatUnits';

import type { SimulatedTraveller } from '../phone/SimulatedTraveller';
import { useObservableState } from '../useObservableState';
import { Card, Choice, Slider, Toggle } from './controls';

const OFF_ROUTE_OFFSET_M = 250;

export function TravellerCard({ traveller }: { traveller: SimulatedTraveller }): ReactNode {
  const state = useObservableState(traveller);
  return (
    <Card icon="walk" title="Traveller">
      {!state.trackId && <p className="hint">Open a day’s map to stand at its start.</p>}
      <fieldset disabled={!state.trackId}>
        <div className="actions">
          <button
            className="primary"
            onClick={() => traveller.setState({ isMoving: !state.isMoving })}
          >
            {state.isMoving ? 'Stand still' : 'Start moving'}
          </button>
          <button onClick={() => traveller.travelDistance(1000)}>Move 1 km</button>
        </div>
        <Slider
          label="Position"
          max={Math.round(state.lengthM)}
          value={Math.round(state.distanceM)}
          valueText={formatDistance(state.distanceM, 'km')}
          onChange={(distanceM) => traveller.setState({ distanceM })}
        />
        <Choice
          label="Speed"
          options={{ Stroll: 2.5, Walk: 4, Run: 9, Cycle: 18 }}
          value={state.speedKmh}
          onChange={(speedKmh) => traveller.setState({ speedKmh })}
        />
        <Choice
          label="Time"
          options={{ '1×': 1, '10×': 10, '30×': 30, '120×': 120 }}
          value={state.timeScale}
          onChange={(timeScale) => traveller.setState({ timeScale })}
        />
        <Toggle
          label="Leave the route"
          value={state.targetOffsetM > 0}
          onChange={(isLeaving) =>
            traveller.setState({
              targetOffsetM: isLeaving ? OFF_ROUTE_OFFSET_M : 0,
              isMoving: true,
            })
          }
        />
        <Toggle
          label="Go backwards"
          value={state.isBackwards}
          onChange={(isBackwards) => traveller.setState({ isBackwards })}
        />
        <Toggle
          label="Lose GPS"
          value={!state.hasGps}
          onChange={(isLost) => traveller.setState({ hasGps: !isLost })}
        />
      </fieldset>
    </Card>
  );
}
