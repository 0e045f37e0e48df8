import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { IconCircle } from '@/components/base/IconCircle';
import { showToast } from '@/components/feedback/toast';
import { Toggle } from '@/components/forms/Toggle';
import { useAlertObstacle } from '@/hooks/useAlertObstacle';
import { useUser } from '@/hooks/useUser';
import { askToAlert, openAlertSettings } from '@/services/alertPermission';
import { HAS_LOCAL_ALERTS } from '@/services/localAlerts';
import { useSaveProfile } from '@/store/api/profile';

const OBSTACLES = {
  phoneBlocks: {
    title: 'This phone blocks notifications',
    text: 'Open Settings, choose Notifications and allow them for Milk Orders.',
    action: { label: 'Open Settings', onPress: openAlertSettings },
  },
  browserBlocks: {
    title: 'This browser blocks notifications',
    text: 'Allow them in the browser’s settings for this site. Until then, news shows only while the app is open.',
  },
  unasked: {
    kind: 'info',
    title: 'News shows only while the app is open',
    text: 'Allow notifications in this browser to hear when it is closed too.',
    action: { label: 'Allow', onPress: askToAlert },
  },
  failed: {
    title: 'Notifications are not set up in this browser',
    text: 'Its push service or our server did not answer. Check your signal, and that the browser’s push service is on.',
    action: { label: 'Try again', onPress: askToAlert },
  },
  notInstalled: {
    title: 'Add the app to your Home Screen for notifications',
    text: 'In Safari, tap Share and then Add to Home Screen. Open the app from there. This needs iOS 16.4 or later.',
  },
  insecure: {
    title: 'News shows only while the app is open',
    text: 'Browsers take notifications only from an https:// address, and this server does not have one.',
  },
  unsupported: {
    title: 'This browser cannot take notifications',
    text: 'Open the app in Chrome, Firefox or Safari, and not in a private window. Until then, news shows only while the app is open.',
  },
};

/** `children` are further rows of the card. */
export function NotificationSettings({ children }) {
  const { role, businessName, phone, notificationsOn } = useUser();
  const [saveProfile, { isLoading, originalArgs }] = useSaveProfile();
  const obstacle = useAlertObstacle();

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
      {obstacle && (notificationsOn || HAS_LOCAL_ALERTS) ? <Banner {...OBSTACLES[obstacle]} /> : null}
    </>
  );
}
