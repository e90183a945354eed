import './panel.css';

import { type ReactNode, useState } from 'react';

import { colors } from '@/constants/theme';
import { useAppFonts } from '@/hooks/useAppFonts';

import type { Simulator } from '../phone/startSimulator';
import { AccountsCard } from './AccountsCard';
import { ActivityCards } from './ActivityCards';
import { Choice } from './controls';
import { PermissionsCard } from './PermissionsCard';
import { PhoneCard } from './PhoneCard';
import { TravellerCard } from './TravellerCard';

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
);

function getPhoneUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set('phone', '');
  return url.href;
}

/** The app in a phone-sized frame, between the simulator's controls and its output. */
export function PreviewPage(): ReactNode {
  useAppFonts();
  const [frameSize, setFrameSize] = useState('regular');
  const [simulator, setSimulator] = useState<Simulator>();

  return (
    <main className="preview" style={COLOR_VARIABLES}>
      <div className="column">
        <header>
          <h1>Daymark</h1>
          <p className="hint">The phone app, on simulated hardware.</p>
        </header>
        {simulator && <TravellerCard traveller={simulator.traveller} />}
        {simulator && (
          <PhoneCard simulator={simulator}>
            <Choice
              label="Screen"
              options={{ '390 × 844': 'regular', '320 × 568': 'small' }}
              value={frameSize}
              onChange={setFrameSize}
            />
          </PhoneCard>
        )}
      </div>
      <iframe
        title="Phone"
        className={`phone-frame ${frameSize}`}
        src={getPhoneUrl()}
        onLoad={({ currentTarget }) => setSimulator(currentTarget.contentWindow?.simulator)}
      />
      <div className="column">
        <AccountsCard />
        {simulator && <PermissionsCard phone={simulator.phone} />}
        {simulator && <ActivityCards phone={simulator.phone} />}
      </div>
    </main>
  );
}
