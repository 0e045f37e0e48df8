import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useOpen } from '@/hooks/useOpen';

export function NoShops({ title }) {
  const open = useOpen();
  return (
    <EmptyState
      icon="storefront-outline"
      title={title}
      text="Send shops your link, or let them scan your code. Their requests come here."
      action={{ label: 'Invite shops', icon: 'qr-code-outline', onPress: () => open('Invite') }}
    >
      <Button variant="link" title="Add shops that have no app" onPress={() => open('AddShop')} />
    </EmptyState>
  );
}
