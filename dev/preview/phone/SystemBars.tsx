import './systemBars.css';

import dayjs from 'dayjs';
import { type ReactNode, useEffect, useState } from 'react';

import { colors, fontFamilies } from '@/constants/theme';

import type { SimulatedPhone } from '../../simulator/SimulatedPhone';
import { useObservableState } from '../useObservableState';

const SIGNAL_PATH = 'M0 2h3v4H0zM5 0h3v6H5zM10-3h3v9h-3zM15-6h3v12h-3z';
const AIRPLANE_PATH =
  'M18 0q0-1.3-2-1.3h-4L7.5-7.5H6l2.2 6.2H4.5L3-3.5H1.8L2.8 0l-1 3.5H3l1.5-2.2h3.7L6 7.5h1.5L12 1.3h4q2 0 2-1.3z';
const BATTERY_PATH =
  'M29-6h17q3.5 0 3.5 3.5v5Q49.5 6 46 6H29q-3.5 0-3.5-3.5v-5Q25.5-6 29-6zm0 1q-2.5 0-2.5 2.5v5Q26.5 5 29 5h17q2.5 0 2.5-2.5v-5Q48.5-5 46-5zM50.5-2q1.5.5 1.5 2t-1.5 2z';

/** The status bar and home indicator, drawn over the app as the operating system draws them. */
export function SystemBars({ phone }: { phone: SimulatedPhone }): ReactNode {
  const { isAirplaneMode, batteryPercent } = useObservableState(phone);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 10_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <svg aria-hidden className="system-bars" width="100%" height="100%" fill={colors.textHeading}>
      <text className="status-time" y={6} fontSize={16} fontFamily={fontFamilies.semibold}>
        {dayjs(now).format('H:mm')}
      </text>
      <path className="status-icon" d={isAirplaneMode ? AIRPLANE_PATH : SIGNAL_PATH} />
      <path className="status-icon" d={BATTERY_PATH} />
      <rect
        className="status-icon"
        x={27.5}
        y={-4}
        width={(batteryPercent ?? 0) / 5}
        height={8}
        rx={2}
      />
      <rect className="home-indicator" x={-67} y={-13} width={134} height={5} rx={2.5} />
    </svg>
  );
}
