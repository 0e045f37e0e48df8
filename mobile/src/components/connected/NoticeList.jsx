import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpen';
import { useDismissNotice, useNotices } from '@/store/api/notices';
import { countOf } from '@rules/text';
import { Banner } from '../feedback/Banner';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { showToast } from '../feedback/toast';

// More would push the day's orders off the screen.
const SHOWN_AT_FIRST = 2;

/** The account's stored notices, newest first, each until it is dismissed. */
export function NoticeList() {
  const { data = [] } = useNotices();
  const [dismissNotice] = useDismissNotice();
  const openTarget = useOpenTarget();
  const [dismissed, setDismissed] = useState([]);
  const [showAll, setShowAll] = useState(false);

  async function dismiss(ids) {
    setDismissed((others) => [...others, ...ids]);
    for (const [place, id] of ids.entries()) {
      const { error } = await dismissNotice(id);
      if (!error?.temporary) continue;
      const kept = ids.slice(place);
      setDismissed((all) => all.filter((other) => !kept.includes(other)));
      showToast({ kind: 'error', text: error.message });
      return;
    }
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
          onDismiss={() => dismiss([id])}
        />
      ))}
      {notices.length > SHOWN_AT_FIRST && (
        <Row between wrap>
          <Button
            variant="link"
            compact
            title={showAll ? 'Show fewer' : `Show ${countOf(notices.length - shown.length, 'more notice')}`}
            onPress={() => setShowAll(!showAll)}
          />
          <Button
            variant="link"
            compact
            title="Dismiss all"
            onPress={() => dismiss(notices.map(({ id }) => id))}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
