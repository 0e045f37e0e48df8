import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpen';
import { useDismissNotice, useDismissNotices, useNotices } from '@/store/api/notices';
import { countOf } from '@rules/text';
import { Banner } from '../feedback/Banner';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { showToast } from '../feedback/toast';

// More would push the day's orders off the screen.
const SHOWN_AT_FIRST = 2;

/** The account's stored notices, newest first, each until it is dismissed or out of date. */
export function NoticeList() {
  const current = useNotices();
  const [dismissOne] = useDismissNotice();
  const [dismissAll] = useDismissNotices();
  const openTarget = useOpenTarget();
  const [dismissed, setDismissed] = useState([]);
  const [showAll, setShowAll] = useState(false);

  async function dismiss(ids, send) {
    setDismissed((others) => [...others, ...ids]);
    const { error } = await send(ids);
    if (!error?.temporary) return;
    setDismissed((all) => all.filter((other) => !ids.includes(other)));
    showToast({ kind: 'error', text: error.message });
  }

  const notices = current.filter(({ id }) => !dismissed.includes(id));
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
          onDismiss={() => dismiss([id], dismissOne)}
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
            onPress={() =>
              dismiss(
                notices.map(({ id }) => id),
                dismissAll,
              )
            }
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
