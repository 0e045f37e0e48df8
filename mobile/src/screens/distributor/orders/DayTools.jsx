import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ChipRow } from '@/components/layout/ChipRow';
import { Pill } from '@/components/forms/Pill';
import { Select } from '@/components/pickers/Select';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { isOpenOrder } from '@rules/order-status';
import { searchForm } from '@rules/text';
import { VanLoad } from './VanLoad';

const EVERY_AREA = { value: '', label: 'All areas' };

/** What can be done with the orders on show. `day` is what `useDayView` gives. */
export function DayTools({ orders, day, areas, selection }) {
  const [showingLoad, setShowingLoad] = useState(false);
  const open = useOpen();
  const { date, slot, round, area, book } = day;
  const hasRounds = book.names.length > 0;
  const tool = !hasRounds && styles.tool;
  // The chosen area stays chosen on a day that has no order from it.
  const names = area
    ? [area, ...areas.filter((name) => searchForm(name) !== searchForm(area))].sort()
    : areas;
  const options = [EVERY_AREA, ...names.map((name) => ({ value: name, label: name }))];
  const areaPicker = (
    <Select
      label="Area"
      options={options}
      value={area ?? ''}
      onChange={(value) => day.show({ area: value || undefined })}
    >
      <Pill title={area ?? EVERY_AREA.label} selected={Boolean(area)} chevron />
    </Select>
  );

  return (
    <>
      <ChipRow style={styles.row}>
        {hasRounds ? null : areaPicker}
        <Button
          variant="link"
          icon="bus-outline"
          title="Van load"
          onPress={() => setShowingLoad(true)}
          style={tool}
        />
        {hasRounds ? (
          <Button
            variant="link"
            icon="share-outline"
            title="Round sheet"
            onPress={() => open('RoundSheet', { date, slot, round })}
          />
        ) : null}
        <Button
          variant="link"
          icon={selection.active ? 'close' : 'checkbox-outline'}
          title={selection.active ? 'Done' : 'Select'}
          disabled={!selection.active && !orders.some(isOpenOrder)}
          onPress={selection.active ? selection.stop : () => selection.start([])}
          style={tool}
        />
        {hasRounds ? areaPicker : null}
      </ChipRow>
      <Sheet visible={showingLoad} title="Van load" onClose={() => setShowingLoad(false)}>
        <VanLoad orders={orders} day={day} selection={selection} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -space.xs }, tool: { marginLeft: space.xs } });
