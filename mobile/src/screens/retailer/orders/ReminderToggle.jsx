import { StyleSheet, View } from 'react-native';
import { IconCircle } from '@/components/base/IconCircle';
import { Select } from '@/components/pickers/Select';
import { showToast } from '@/components/feedback/toast';
import { Toggle } from '@/components/forms/Toggle';
import { space } from '@/constants/theme';
import { useAlertObstacle } from '@/hooks/useAlertObstacle';
import { useReminderLead } from '@/hooks/useReminderLead';
import { useUser } from '@/hooks/useUser';
import { askToAlert, openAlertSettings } from '@/services/alertPermission';
import { HAS_LOCAL_ALERTS } from '@/services/localAlerts';
import { REMINDER_LEADS } from '@rules/planning/reminders';

const FIRST_LEAD = 60;

/** Profile's row for the reminder that this device gets when the usual order is missing. */
export function ReminderToggle() {
  const [lead, setLead] = useReminderLead();
  const { notificationsOn } = useUser() ?? {};
  const obstacle = useAlertObstacle();
  // A browser is reminded by a push, so the row is there only while one could come.
  if (!HAS_LOCAL_ALERTS && (!notificationsOn || (obstacle && obstacle !== 'unasked'))) return null;

  async function change(on) {
    if (!on) return setLead(undefined);
    if (await askToAlert()) return setLead(FIRST_LEAD);
    return showToast({
      kind: 'error',
      text: 'Allow notifications for this app to get reminders.',
      action: openAlertSettings && { label: 'Settings', onPress: openAlertSettings },
    });
  }

  return (
    <View>
      <Toggle
        left={<IconCircle icon="alarm-outline" tone="pending" />}
        title="Order reminder"
        subtitle="When your usual order is not placed yet"
        value={Boolean(lead)}
        onChange={change}
      />
      {lead ? (
        <Select
          label="How long before ordering closes"
          options={REMINDER_LEADS}
          value={lead}
          onChange={setLead}
          style={styles.lead}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ lead: { marginBottom: space.md } });
