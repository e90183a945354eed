import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** True just after mounting, while the second tap on the replaced button could still land. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
