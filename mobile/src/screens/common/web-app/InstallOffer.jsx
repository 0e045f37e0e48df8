import { useState, useSyncExternalStore } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { useSaved } from '@/hooks/useSaved';
import { askToInstall, installEvent, installsByHand } from '@/services/browser/install';
import { IphoneSteps } from './IphoneSteps';

/** Stays until the app is installed, or it is dismissed. */
export function InstallOffer() {
  const [isDismissed, setDismissed] = useSaved('installOfferDismissed');
  const [showsSteps, setShowsSteps] = useState(false);
  const canAsk = useSyncExternalStore(installEvent.subscribe, installEvent.get) !== null;
  if (isDismissed || !(canAsk || installsByHand)) return null;

  return (
    <>
      <Banner
        kind="info"
        icon="phone-portrait-outline"
        title="Add Milk Orders to your home screen"
        text="It opens in one tap, even without a signal."
        action={
          canAsk
            ? { label: 'Install', onPress: askToInstall }
            : { label: 'Show me how', onPress: () => setShowsSteps(true) }
        }
        onDismiss={() => setDismissed(true)}
      />
      <IphoneSteps visible={showsSteps} onClose={() => setShowsSteps(false)} />
    </>
  );
}
