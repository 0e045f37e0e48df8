import { getStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { SearchField } from '@/components/forms/SearchField';
import { showToast } from '@/components/feedback/toast';
import { radius } from '@/constants/theme';

export function SearchBox({ ref, text, onChange, onSubmit }) {
  async function paste() {
    // Phones and browsers may refuse to hand over the clipboard.
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) onChange(copied.trim().replace(/\s*[\r\n]\s*/g, ', '));
    else
      showToast({ kind: 'info', text: 'Nothing was pasted. Copy the number, then press and hold the box.' });
  }

  return (
    <Row>
      <SearchField
        ref={ref}
        label="Search by mobile number or email"
        placeholder="Mobile or email"
        inputMode="email"
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.field}
      />
      {text ? null : <Button variant="neutral" compact title="Paste" onPress={paste} style={styles.paste} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  paste: { alignSelf: 'stretch', borderRadius: radius.round },
});
