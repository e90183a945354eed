import { useAppSelector } from '@/hooks/useAppSelector';
import { type AuthState, selectAuth } from '@/store/authSlice';

export function useAuth(): AuthState {
  return useAppSelector(selectAuth);
}
