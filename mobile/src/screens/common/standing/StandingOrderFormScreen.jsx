import { useState } from 'react';
import { dateLabel } from '@rules/dates';
import { linesProblem, requestedLines } from '@rules/order-lines';
import { repetitionOn, wantedOn } from '@rules/schedule';
import { countOf } from '@rules/text';
import { farAboveUsual } from '@rules/usual';
import { chosenLinesProblem, repriced } from '@rules/usual-lines';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { TotalBar } from '@/components/layout/TotalBar';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { money } from '@/services/deviceFormat';
import { useRecentOrders } from '@/store/api/orders';
import { QuantityList } from '../quantities/QuantityList';
import { confirmLargeQuantities } from '../quantities/largeQuantities';
import { DeletedStandingOrder } from './DeletedStandingOrder';
import { SlotAndWeekdays } from './SlotAndWeekdays';
import { UnavailableLines } from './UnavailableLines';
import { useSchedule } from './useSchedules';
import { useStandingActions } from './useStandingActions';

const titleFor = (date) => (date ? `Change ${dateLabel(date)}` : 'Edit standing order');

const toSend = (lines) => requestedLines(lines.filter((line) => line.quantity > 0));

const differ = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

/** A day whose order is made starts from that order, which the shop may have edited since. */
function startingLines(standingOrder, date, inputs) {
  if (!date) return standingOrder.lines;
  const { state, order } = repetitionOn(standingOrder, date, inputs) ?? {};
  return state === 'ordered' ? order.lines : wantedOn(standingOrder, date);
}

function Form({ standingOrder, inputs, date }) {
  const { slot, weekdays, currency } = standingOrder;
  const [start] = useState(() => ({
    timing: { slot, weekdays },
    lines: startingLines(standingOrder, date, inputs),
  }));
  const [timing, setTiming] = useState(start.timing);
  const [lines, setLines] = useState(start.lines);
  const [hasTried, setTried] = useState(false);
  const [largeLines, setLargeLines] = useState([]);
  const confirm = useConfirm();
  const { data: recentOrders = inputs.orders } = useRecentOrders(standingOrder.distributorUid);
  const actions = useStandingActions({ standingOrder, inputs });

  const wanted = toSend(lines);
  const linesChanged = differ(wanted, toSend(start.lines));
  const timingChanged = differ(timing, start.timing);
  const leave = useLeaveGuard(linesChanged || timingChanged);

  const priced = repriced(lines, inputs.itemsById);
  // Unavailable lines may be all that is left: they must not block a change of days.
  const isMistyped = lines.some((line) => line.problem);
  const problem = date || isMistyped ? chosenLinesProblem(lines, inputs.itemsById) : linesProblem(lines);

  async function save() {
    setTried(true);
    if (problem) return;
    if (!linesChanged && !timingChanged) return leave();
    const agreed = date ? [...standingOrder.lines, ...start.lines] : start.lines;
    const confirmed = await confirmLargeQuantities(
      confirm,
      farAboveUsual(priced.lines, recentOrders, agreed),
      largeLines,
    );
    if (!confirmed) return;
    setLargeLines(confirmed);
    const fields = { ...(timingChanged && timing), ...(linesChanged && { lines: wanted }) };
    if (await (date ? actions.changeDay(date, wanted) : actions.edit(fields))) leave();
  }

  return (
    <Screen
      title={titleFor(date)}
      back
      footer={
        <>
          <FieldError>{hasTried ? problem : null}</FieldError>
          <TotalBar
            caption={`${countOf(priced.lines.length, 'item')} · today's prices`}
            total={money(priced.total, currency)}
          >
            <Button title="Save" busy={Boolean(actions.busy)} onPress={save} />
          </TotalBar>
        </>
      }
    >
      <QuantityList
        items={[...inputs.itemsById.values()]}
        lines={lines.map((line) => ({ ...line, unitPrice: inputs.itemsById.get(line.itemId)?.price }))}
        onChange={setLines}
        currency={currency}
        earlier={standingOrder.lines}
        earlierLabel={date ? 'usually' : 'now'}
        header={
          <>
            {date ? (
              <Banner
                kind="info"
                text={`For the ${slot} of ${dateLabel(date)} only. Other days stay the same.`}
              />
            ) : (
              <SlotAndWeekdays value={timing} onChange={setTiming} />
            )}
            <UnavailableLines
              lines={priced.dropped}
              onRemove={(itemId) => setLines(lines.filter((line) => line.itemId !== itemId))}
            />
          </>
        }
      />
    </Screen>
  );
}

/** Edits a standing order or, given a `date`, that one day's quantities. */
export function StandingOrderFormScreen({ route }) {
  const { standingOrderId, date } = route.params;
  const query = useSchedule(standingOrderId);
  if (query.data) return <Form key={`${standingOrderId} ${date}`} {...query.data} date={date} />;
  return (
    <Screen title={titleFor(date)} back scroll>
      <QueryState query={query}>
        <DeletedStandingOrder />
      </QueryState>
    </Screen>
  );
}
