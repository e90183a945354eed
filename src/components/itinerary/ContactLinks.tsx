import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { getItemDestination } from '@/components/itinerary/getItemDestination';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ItineraryItem } from '@/domain/models';
import { useExternalActions } from '@/hooks/useExternalActions';

const CONTACT_KINDS = {
  phone: { icon: 'call-outline', action: 'Call', name: 'Phone number' },
  email: { icon: 'mail-outline', action: 'Email', name: 'Email address' },
  address: { icon: 'location-outline', action: 'Find', name: 'Address' },
} satisfies Record<string, { icon: IconName; action: string; name: string }>;

export function ContactLinks({ item }: { item: ItineraryItem }): ReactNode {
  const { openDialer, openMail, openMaps } = useExternalActions();
  return (
    <>
      <ContactLink kind="phone" value={item.contactPhone} onOpen={openDialer} />
      <ContactLink kind="email" value={item.contactEmail} onOpen={openMail} />
      <ContactLink
        kind="address"
        value={item.address}
        onOpen={() => openMaps(getItemDestination(item))}
      />
    </>
  );
}

interface ContactLinkProps {
  kind: keyof typeof CONTACT_KINDS;
  value: string | null;
  onOpen(value: string): void;
}

function ContactLink({ kind, value, onOpen }: ContactLinkProps): ReactNode {
  const { copyText } = useExternalActions();
  if (!value) return null;

  const { icon, action, name } = CONTACT_KINDS[kind];
  return (
    <Pressable
      role="link"
      aria-label={`${action} ${value}`}
      accessibilityHint="Press and hold to copy"
      onPress={() => onOpen(value)}
      onLongPress={() => copyText(value, name)}
      className="min-h-11 flex-row items-center gap-2.5 py-1 active:opacity-60"
    >
      <Icon name={icon} size={17} color="primary" />
      <AppText color="primary" className="min-w-0 flex-1">
        {value}
      </AppText>
    </Pressable>
  );
}
