import { Button } from '@/components/buttons/Button';
import { openPrivacyPage } from '@/services/privacy';

export const PrivacyLink = () => (
  <Button variant="link" role="link" title="Privacy" onPress={openPrivacyPage} />
);
