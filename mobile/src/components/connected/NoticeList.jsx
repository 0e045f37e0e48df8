import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useOpenTarget } from '@/navigation/useOpen';
import { useDismissNotice, useNotices } from '@/store/api/notices';
import { countOf } from '@rules/text';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { showToast } from '../toast';

// More would push the day's orders off the screen.
const SHOWN_AT_FIRST = 2;

/** The account's stored notices, newest first, each until it is dismissed. */
export function NoticeList() {
  const { data = [] } = useNotices();
  const [dismissNotice] = useDismissNotice();
  const openTarget = useOpenTarget();
  const [dismissed, setDismissed] = useState([]);
  const [showAll, setShowAll] = useState(false);

  async function dismiss(id) {
    setDismissed((ids) => [...ids, id]);
    const { error } = await dismissNotice(id);
    if (!error?.temporary) return;
    setDismissed((ids) => ids.filter((other) => other !== id));
    showToast({ kind: 'error', text: error.message });
  }

  const notices = data.filter(({ id }) => !dismissed.includes(id));
  if (notices.length === 0) return null;
  const shown = showAll ? notices : notices.slice(0, SHOWN_AT_FIRST);

  return (
    <View style={styles.list}>
      {shown.map(({ id, title, body, target }) => (
        <Banner
          key={id}
          title={title}
          text={body}
          action={target && { label: 'Open', onPress: () => openTarget(target) }}
          onDismiss={() => dismiss(id)}
        />
      ))}
      {shown.length < notices.length && (
        <Button
          variant="link"
          compact
          title={`Show ${countOf(notices.length - shown.length, 'more notice')}`}
          onPress={() => setShowAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
