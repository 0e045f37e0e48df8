import { countOf } from '@rules/text';
import { useAfterFrame } from '@/components/base/afterFrame';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { TotalBar } from '@/components/layout/TotalBar';
import { useLargeText } from '@/components/base/useLargeText';
import { useOpen } from '@/hooks/useOpen';
import { money } from '@/services/deviceFormat';
import { weekdayLabel } from '../slots/slotWords';

function Obstacle({ obstacle, onEdit }) {
  const open = useOpen();
  const actions = obstacle.options.map(({ label, change, orderId }) => ({
    label,
    onPress: () => (change ? onEdit((draft) => ({ ...draft, ...change })) : open('OrderDetail', { orderId })),
  }));
  return <Banner kind="error" text={obstacle.text} actions={actions} />;
}

/** The total and the main button, under whatever the shop must see however far it has scrolled. */
export function FormFooter({ date, slot, priced, currency, obstacle, error, button, onEdit, children }) {
  const { lines, total } = useAfterFrame(priced);
  const isTextLarge = useLargeText();
  // Together with a button that cannot be used, it would leave no room for the form.
  if (obstacle && isTextLarge) return <Obstacle obstacle={obstacle} onEdit={onEdit} />;
  return (
    <>
      {obstacle ? <Obstacle obstacle={obstacle} onEdit={onEdit} /> : null}
      {obstacle ? null : children}
      {obstacle ? null : <FieldError>{error}</FieldError>}
      <TotalBar
        caption={`${countOf(lines.length, 'item')} · ${weekdayLabel(date)} ${slot}`}
        total={money(total, currency)}
      >
        <Button {...button} />
      </TotalBar>
    </>
  );
}
