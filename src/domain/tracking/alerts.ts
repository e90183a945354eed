/** A notification that is due. `t` is the timestamp of the fix that caused it. */
export type Alert = { t: number } & (
  | { kind: 'offRoute'; distanceM: number; bearingDeg: number }
  | { kind: 'nearStay'; distanceM: number }
  | { kind: 'turn'; text: string; distanceM: number; atDistanceM: number }
  | { kind: 'finishReminder' }
);

/** What an alert rule returns for one fix. */
export interface RuleResult<State> {
  state: State;
  alerts: Alert[];
}
