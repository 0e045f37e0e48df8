import { StyleSheet } from 'react-native';
import { IconCircle } from '@/components/base/IconCircle';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/feedback/Banner';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';
import { useQueue } from '@/hooks/useQueue';
import { isUnsent } from '@/store/queue/entries';

const STEPS = [
  { icon: 'share-outline', text: 'In Safari, tap Share. It may be in the menu with three dots.' },
  { icon: 'add-circle-outline', text: 'Tap “Add to Home Screen”, then “Add”.' },
  { icon: 'log-in-outline', text: 'Open Milk Orders from the home screen, and sign in once more.' },
];

export function IphoneSteps({ visible, onClose }) {
  // An iPhone gives the installed app a storage of its own.
  const hasUnsent = useQueue().some(isUnsent);
  return (
    <Sheet visible={visible} onClose={onClose} title="Add to your home screen">
      {hasUnsent ? (
        <Banner text="What is waiting to sync stays in this browser. Let it go out first." />
      ) : null}
      {STEPS.map(({ icon, text }) => (
        <Row key={icon} gap={space.md}>
          <IconCircle icon={icon} />
          <Text style={styles.step}>{text}</Text>
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
