import { selectUserId } from '@/store/authSlice';
import type { AppStore } from '@/store/createStore';

export function requireUserId(store: AppStore): string {
  const userId = selectUserId(store.getState());
  if (userId === null) throw new Error('No user is signed in');
  return userId;
}
