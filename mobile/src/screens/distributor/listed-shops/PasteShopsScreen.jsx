import { useDeferredValue, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { QueryState } from '@/components/feedback/QueryState';
import { showToast } from '@/components/feedback/toast';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { Card } from '@/components/layout/Card';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { TotalBar } from '@/components/layout/TotalBar';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useOpen } from '@/hooks/useOpen';
import { useConnections } from '@/store/api/connections';
import { useImportShops } from '@/store/api/shops';
import { detailsOf } from '@rules/listed-shops';
import { countOf } from '@rules/text';
import { PreviewRow } from './PreviewRow';
import { readPastedShops } from './readPastedShops';
import { useOwnRegion } from './useShopForm';

const EXAMPLE = 'Asha Stores, 98200 12345, Kothrud\nJoshi Tea Stall, 98200 54321\nPatil General Store';

// Those that need a look come first.
const HEADINGS = {
  wrong: 'To correct',
  title: 'Titles and totals',
  known: 'Already there',
  new: 'New shops',
};

const previewOf = (rows) =>
  Object.entries(HEADINGS).flatMap(([kind, title]) => {
    const members = rows.filter((row) => row.kind === kind).map((row) => ({ id: String(row.number), row }));
    return members.length > 0 ? [{ id: kind, title }, ...members] : [];
  });

const addedMessage = ({ added, skipped }) =>
  skipped.length === 0
    ? `${countOf(added.length, 'shop')} added`
    : `${countOf(added.length, 'shop')} added, and ${skipped.length} already there`;

function usePastedRows(text, connections) {
  const region = useOwnRegion();
  return connections ? readPastedShops(text, { region, book: connections.map(detailsOf) }) : {};
}

export function PasteShopsScreen() {
  const [text, setText] = useState('');
  // Rows are known by their text, so that a choice stays with its row when others are corrected.
  const [toggled, setToggled] = useState([]);
  const leave = useLeaveGuard(text.trim() !== '');
  const open = useOpen();
  const book = useConnections('accepted');
  const [importShops, { isLoading, error }] = useImportShops();

  const readText = useDeferredValue(text);
  const { rows = [], problem } = usePastedRows(readText, book.data);
  const goesIn = (row) => row.kind === (toggled.includes(row.text) ? 'title' : 'new') && Boolean(row.shop);
  const toggle = ({ text: chosen }) =>
    setToggled((all) => (all.includes(chosen) ? all.filter((each) => each !== chosen) : [...all, chosen]));
  const shops = rows.filter(goesIn).map((row) => row.shop);

  async function add() {
    const { data } = await importShops(shops);
    if (!data) return;
    showToast({ text: addedMessage(data) });
    // Rows that are wrong stay on show, to be corrected and added in their turn.
    if (rows.some(({ kind }) => kind === 'wrong')) return;
    leave();
    open('RetailerList', { segment: 'connected' });
  }

  const footer = (
    <>
      {/* After a lost reply, the rows may turn out to be there. */}
      <FieldError>{shops.length > 0 ? error?.message : undefined}</FieldError>
      <TotalBar title={`${shops.length} to add`} detail={`${rows.length - shops.length} left out`}>
        <Button
          title={shops.length > 0 ? `Add ${countOf(shops.length, 'shop')}` : 'Add shops'}
          disabled={shops.length === 0 || readText !== text}
          busy={isLoading}
          onPress={add}
        />
      </TotalBar>
    </>
  );
  return (
    <Screen title="Paste a list" back footer={footer}>
      <List
        header={
          <Card>
            <Field
              label="Your list"
              hint="One shop to a line: its name, then its phone and area if you have them."
              placeholder={EXAMPLE}
              multiline
              rows={6}
              autoCorrect={false}
              value={text}
              error={problem}
              onChangeText={setText}
            />
          </Card>
        }
        data={previewOf(rows)}
        extraData={toggled}
        getItemType={(item) => (item.row ? 'row' : 'heading')}
        renderItem={({ item: { title, row } }) =>
          row ? (
            <PreviewRow row={row} goesIn={goesIn(row)} onToggle={() => toggle(row)} />
          ) : (
            <SectionTitle title={title} />
          )
        }
        empty={book.data ? null : <QueryState query={book} rows={2} />}
      />
    </Screen>
  );
}
