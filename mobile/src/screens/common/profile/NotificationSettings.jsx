import { Linking } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { IconCircle } from '@/components/base/IconCircle';
import { showToast } from '@/components/feedback/toast';
import { Toggle } from '@/components/forms/Toggle';
import { useMayAlert } from '@/hooks/useMayAlert';
import { useUser } from '@/hooks/useUser';
import { useSaveProfile } from '@/store/api/profile';

/** `children` are further rows of the card. */
export function NotificationSettings({ children }) {
  const { role, businessName, phone, notificationsOn } = useUser();
  const [saveProfile, { isLoading, originalArgs }] = useSaveProfile();
  const mayAlert = useMayAlert();

  async function change(on) {
    const { error } = await saveProfile({ role, businessName, phone, notificationsOn: on });
    if (error) showToast({ kind: 'error', text: error.message });
  }

  return (
    <>
      <Card rows>
        <Toggle
          left={<IconCircle icon="notifications-outline" tone="info" />}
          title="Notifications"
          subtitle={
            role === 'retailer' ? 'Confirmations, deliveries and changes' : 'New orders, changes and requests'
          }
          value={isLoading ? originalArgs.notificationsOn : notificationsOn}
          disabled={isLoading}
          onChange={change}
        />
        {children}
      </Card>
      {mayAlert === false && (
        <Banner
          title="This phone blocks notifications"
          text="Open Settings, choose Notifications and allow them for Milk Orders."
          action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}
