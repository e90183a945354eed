import type { ReactNode } from 'react';

import type { Simulator } from '../phone/startSimulator';
import { useObservableState } from '../useObservableState';
import { Card, Choice, Slider, Toggle } from './controls';

interface PhoneCardProps {
  simulator: Simulator;
  children: ReactNode;
}

export function PhoneCard({ simulator, children }: PhoneCardProps): ReactNode {
  const { phone } = simulator;
  const state = useObservableState(phone);
  return (
    <Card icon="phone-portrait-outline" title="Phone">
      <Toggle
        label="Airplane mode"
        value={state.isAirplaneMode}
        onChange={(isAirplaneMode) => phone.setState({ isAirplaneMode })}
      />
      <Toggle
        label="App in the background"
        value={!state.isForeground}
        onChange={(isBackground) => phone.setState({ isForeground: !isBackground })}
      />
      <Slider
        label="Battery"
        max={100}
        value={state.batteryPercent ?? 0}
        valueText={`${state.batteryPercent}%`}
        onChange={(batteryPercent) => phone.setState({ batteryPercent })}
      />
      <Choice
        label="Free storage"
        options={{ '8 GB': 8_000_000_000, '2 MB': 2_000_000, None: 0 }}
        value={state.freeBytes}
        onChange={(freeBytes) => phone.setState({ freeBytes, isDiskFull: freeBytes === 0 })}
      />
      {children}
      <div className="actions">
        <button onClick={simulator.restartApp}>Restart app</button>
        <button onClick={simulator.erasePhone}>Erase phone</button>
      </div>
    </Card>
  );
}
