import { Linking, StyleSheet, View } from 'react-native';
import { IconCircle } from '@/components/base/IconCircle';
import { Select } from '@/components/pickers/Select';
import { showToast } from '@/components/feedback/toast';
import { Toggle } from '@/components/forms/Toggle';
import { space } from '@/constants/theme';
import { askToAlert } from '@/services/alertPermission';
import { REMINDER_LEADS, useReminderLead } from './useReminders';

const FIRST_LEAD = 60;

/** Profile's row for the reminder that this phone raises when the usual order is missing. */
export function ReminderToggle() {
  const [lead, setLead] = useReminderLead();

  async function change(on) {
    if (!on) return setLead(undefined);
    if (await askToAlert()) return setLead(FIRST_LEAD);
    return showToast({
      kind: 'error',
      text: 'Allow notifications for this app to get reminders.',
      action: { label: 'Settings', onPress: () => Linking.openSettings() },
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
