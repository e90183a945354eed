import { type ReactNode, useState } from 'react';

import { AlertSettingsGroup } from '@/components/settings/AlertSettingsGroup';
import { NotificationsNotice } from '@/components/settings/NotificationsNotice';
import { SignOutSheet } from '@/components/settings/SignOutSheet';
import { UnitsControl } from '@/components/settings/UnitsControl';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconRow } from '@/components/ui/IconRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAuth } from '@/hooks/useAuth';
import { useDownloadTotals } from '@/hooks/useDownloadTotals';
import { useSettings } from '@/hooks/useSettings';
import type { RootScreenProps } from '@/navigation/types';
import { formatCount, formatMegabytes } from '@/utils/formatUnits';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { user, isExpired } = useAuth();
  const { settings, updateSettings } = useSettings();
  const { tripCount, bytes } = useDownloadTotals();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <ScrollBody>
        <NotificationsNotice />
        <AlertSettingsGroup />
        <RowGroup title="On this phone">
          <IconRow icon="speedometer-outline" title="Units" trailing={<UnitsControl />} />
          <SwitchRow
            icon="sunny-outline"
            title="Keep screen on"
            description="While you follow a route"
            value={settings.keepScreenOn}
            onValueChange={(keepScreenOn) => updateSettings({ keepScreenOn })}
          />
          <ButtonRow
            icon="cloud-download-outline"
            title="Manage downloads"
            description={
              tripCount > 0
                ? `${formatCount(tripCount, 'trip')} · ${formatMegabytes(bytes)}`
                : 'Nothing saved yet'
            }
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('ManageDownloads')}
          />
        </RowGroup>
        <RowGroup title="Account">
          {user && (
            <IconRow icon="person-outline" title={user.displayName} description={user.email} />
          )}
          {isExpired && (
            <ButtonRow
              icon="lock-closed-outline"
              title="Sign in again"
              description="To get updates and send ratings"
              trailingIcon="chevron-forward"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
          <ButtonRow
            icon="information-circle-outline"
            title="About and map credits"
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('About')}
          />
          <ButtonRow
            icon="log-out-outline"
            title="Sign out"
            isDestructive
            onPress={() => setIsSigningOut(true)}
          />
        </RowGroup>
      </ScrollBody>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </>
  );
}
