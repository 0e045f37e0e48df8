import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ChipRow } from '@/components/layout/ChipRow';
import { Pill } from '@/components/forms/Pill';
import { Select } from '@/components/pickers/Select';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';
import { isOpenOrder } from '@rules/order-status';
import { searchForm } from '@rules/text';
import { VanLoad } from './VanLoad';

const EVERY_AREA = { value: '', label: 'All areas' };

/** What can be done with the orders on show. `day` is what `useDayView` gives. */
export function DayTools({ orders, day, areas, selection }) {
  const [showingLoad, setShowingLoad] = useState(false);
  const { area } = day;
  // The chosen area stays chosen on a day that has no order from it.
  const names = area
    ? [area, ...areas.filter((name) => searchForm(name) !== searchForm(area))].sort()
    : areas;
  const options = [EVERY_AREA, ...names.map((name) => ({ value: name, label: name }))];

  return (
    <>
      <ChipRow style={styles.row}>
        <Select
          label="Area"
          options={options}
          value={area ?? ''}
          onChange={(value) => day.show({ area: value || undefined })}
        >
          <Pill title={area ?? EVERY_AREA.label} selected={Boolean(area)} chevron />
        </Select>
        <Button
          variant="link"
          icon="bus-outline"
          title="Van load"
          onPress={() => setShowingLoad(true)}
          style={styles.tool}
        />
        <Button
          variant="link"
          icon={selection.active ? 'close' : 'checkbox-outline'}
          title={selection.active ? 'Done' : 'Select'}
          disabled={!selection.active && !orders.some(isOpenOrder)}
          onPress={selection.active ? selection.stop : () => selection.start([])}
          style={styles.tool}
        />
      </ChipRow>
      <Sheet visible={showingLoad} title="Van load" onClose={() => setShowingLoad(false)}>
        <VanLoad orders={orders} day={day} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -space.xs }, tool: { marginLeft: space.xs } });
