import { Fragment } from 'react';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { StatusChip } from '@/components/display/StatusChip';
import { Banner } from '@/components/feedback/Banner';
import { Field } from '@/components/forms/Field';
import { FilterChip } from '@/components/forms/FilterChip';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { TotalBar } from '@/components/layout/TotalBar';
import { useIsOffline } from '@/hooks/useIsOffline';
import { Callout } from '@/screens/common/orders/Callout';
import { ChangeLines } from '@/screens/common/orders/ChangeLines';
import { NO_SIGNAL, deliveryLabel, untoldSentence } from '@/screens/common/orders/orderWords';
import { useToday } from '@/screens/common/orders/useToday';
import { money } from '@/services/deviceFormat';
import { useItems } from '@/store/api/items';
import { ADJUST_REASONS, ADJUST_REASON_LABELS, mayAdjust, statusAfterAdjusting } from '@rules/adjustments';
import { unitLabel } from '@rules/order-lines';
import { AddItem } from './AddItem';
import { EMPTIED, changesCaption, whyClosed } from './adjustWords';
import { StepperRow } from './StepperRow';
import { useAdjustForm } from './useAdjustForm';

const PRICES_KEPT = 'Items already on the order keep their price.';

function detailOf({ unitPrice, unit, wanted }, currency) {
  const price = `${money(unitPrice, currency)} / ${unitLabel(unit)}`;
  return `${price} · ${wanted > 0 ? `ordered\u00a0${wanted}` : 'added'}`;
}

/** Changes what one order supplies. `lines` and `note` are what has been typed for it elsewhere. */
export function AdjustForm({ order, lines, note }) {
  const items = useItems(order.distributorUid);
  const form = useAdjustForm(order, items.data, { lines, note });
  const { retailerName, total, currency, status } = form.shown;

  return (
    <Screen title="Adjust order" back scroll footer={<Footer form={form} />}>
      <Card rows>
        <ListRow
          title={retailerName}
          subtitle={`${deliveryLabel(order)} · ${money(total, currency)}`}
          right={<StatusChip status={status} />}
        />
      </Card>
      <Card rows>
        {form.rows.map((row, place) => (
          <Fragment key={row.itemId}>
            {place > 0 ? <Divider /> : null}
            <StepperRow
              title={row.name}
              detail={detailOf(row, currency)}
              warning={row.isOffSale && 'No longer on sale'}
              typed={row}
              onChange={(typed) => form.setQuantity(row.itemId, typed)}
            />
          </Fragment>
        ))}
        <AddItem
          query={items}
          rows={form.rows}
          currency={currency}
          onAdd={({ id }) => form.setQuantity(id, { quantity: 1 })}
        />
      </Card>
      {/* Below the steppers, so that its arrival moves none of them. */}
      {form.change ? (
        <Callout title="Changed since you last saw it">
          <ChangeLines change={form.change} />
        </Callout>
      ) : null}
      <SectionTitle title="Why?" />
      <Row wrap role="group" aria-label="Reason">
        {ADJUST_REASONS.map((reason) => (
          <FilterChip
            key={reason}
            title={ADJUST_REASON_LABELS[reason]}
            selected={reason === form.reason}
            onPress={() => form.setReason(reason)}
          />
        ))}
      </Row>
      <Field
        label="Note for the shop"
        hideLabel
        placeholder="Note for the shop"
        value={form.note}
        error={form.noteProblem}
        onChangeText={form.setNote}
      />
      <Text variant="meta">{`${untoldSentence([order]) ?? 'The shop is told.'} ${PRICES_KEPT}`}</Text>
    </Screen>
  );
}

function Footer({ form: { shown, result, changed, failure, hasArrived, busy, save } }) {
  const offline = useIsOffline();
  const closed = !mayAdjust(shown, useToday()) && whyClosed(shown);
  const emptied =
    !closed && !changed.some((row) => row.problem) && EMPTIED[statusAfterAdjusting(shown, result.lines)];
  return (
    <>
      {hasArrived ? <Banner kind="success" text="It was saved: the order now has these quantities." /> : null}
      {!hasArrived && (closed || failure) ? <Banner kind="error" text={closed || failure} /> : null}
      {emptied ? <Banner text={emptied.text} /> : null}
      <TotalBar
        caption={hasArrived ? 'Saved' : changesCaption(changed)}
        total={money(result.total, shown.currency)}
        detail={offline && NO_SIGNAL}
      >
        <Button
          title={emptied ? emptied.verb : 'Save'}
          variant={emptied ? 'danger' : 'primary'}
          busy={busy}
          disabled={offline || Boolean(closed) || changed.length === 0}
          onPress={save}
        />
      </TotalBar>
    </>
  );
}
