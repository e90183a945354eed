import type { ReactNode } from 'react';

import type { LocationAccess } from '@/platform/DeviceServices';

import type { SimulatedPhone } from '../../simulator/SimulatedPhone';
import { useObservableState } from '../useObservableState';
import { Card, Choice } from './controls';

const ANSWERS = { Allow: 'granted', Deny: 'denied' } as const;

const PERMISSIONS = [
  {
    label: 'Location',
    statusKey: 'locationAccess',
    answerKey: 'locationAnswer',
    options: { ...ANSWERS, 'Approx.': 'approximate', Off: 'servicesOff' },
  },
  {
    label: 'Background location',
    statusKey: 'backgroundPermission',
    answerKey: 'backgroundAnswer',
    options: ANSWERS,
  },
  {
    label: 'Notifications',
    statusKey: 'notificationPermission',
    answerKey: 'notificationAnswer',
    options: ANSWERS,
  },
] as const;

export function PermissionsCard({ phone }: { phone: SimulatedPhone }): ReactNode {
  const state = useObservableState(phone);
  return (
    <Card icon="shield-checkmark-outline" title="Permission answers">
      {PERMISSIONS.map(({ label, statusKey, answerKey, options }) => (
        <Choice<LocationAccess>
          key={label}
          label={label}
          options={options}
          value={state[answerKey]}
          onChange={(answer) => {
            phone.setState({ [answerKey]: answer });
            if (state[statusKey] !== 'undetermined') {
              phone.changeSystemSettings({ [statusKey]: answer });
            }
          }}
        />
      ))}
    </Card>
  );
}
