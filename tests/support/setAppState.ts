import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's Jest mock of AppState emits no event.
AppState.addEventListener = (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
