import { Button } from '@/components/buttons/Button';
import { useOpen } from '@/hooks/useOpen';
import { mayAdjust } from '@rules/adjustments';
import { adjustParams } from './adjustParams';
import { useToday } from './useToday';

/** The distributor's way to change an order's quantities, for as long as that is allowed. */
export function AdjustButton({ order, variant }) {
  const open = useOpen();
  return mayAdjust(order, useToday()) ? (
    <Button
      variant={variant}
      icon="create-outline"
      title="Adjust"
      onPress={() => open('AdjustOrder', adjustParams(order.id))}
    />
  ) : null;
}
