import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectSeenTips, type TipName, tipSeen } from '@/store/settingsSlice';

interface SeenTips {
  hasSeenTip(name: TipName): boolean;
  markTipSeen(name: TipName): void;
}

export function useSeenTips(): SeenTips {
  const dispatch = useDispatch();
  const seenTips = useAppSelector(selectSeenTips);
  return useMemo(
    () => ({
      hasSeenTip: (name) => seenTips.includes(name),
      markTipSeen: (name) => dispatch(tipSeen(name)),
    }),
    [dispatch, seenTips],
  );
}
