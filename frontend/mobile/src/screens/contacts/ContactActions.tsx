import { getPhoneUrl } from '@siltline/domain/contacts';
import type { Contact } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, showToast } from '../../components';
import { useDependencies } from '../../dependencies';

/** The Call and Email buttons, each only when `contact` has that detail. */
export function ContactActions({ contact }: { contact: Contact }): ReactElement | null {
  const { links } = useDependencies();
  const actions = [
    {
      label: 'Call',
      icon: 'call-outline',
      url: contact.phone && getPhoneUrl(contact.phone),
    } as const,
    {
      label: 'Email',
      icon: 'mail-outline',
      url: contact.email && `mailto:${contact.email}`,
    } as const,
  ].filter(({ url }) => url);
  if (actions.length === 0) return null;

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => showToast('No app on this phone opened that.', 'info'));
  }

  return (
    <View className="flex-row gap-3">
      {actions.map(({ label, icon, url }) => (
        <View key={label} className="flex-1">
          <Button
            variant="secondary"
            icon={icon}
            label={label}
            accessibilityLabel={`${label} ${contact.name}`}
            onPress={() => openUrl(url)}
          />
        </View>
      ))}
    </View>
  );
}
