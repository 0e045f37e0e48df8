import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ChipRow } from '@/components/layout/ChipRow';
import { Pill } from '@/components/forms/Pill';
import { Select } from '@/components/pickers/Select';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';
import { isOpenOrder } from '@rules/order-status';
import { VanLoad } from './VanLoad';

const EVERY_AREA = { value: '', label: 'All areas' };

/** What can be done with the orders on show. `area` is one of `areas`, or null. */
export function DayTools({ orders, about, areas, area, onArea, selection }) {
  const [showingLoad, setShowingLoad] = useState(false);
  // The chosen area stays chosen on a day that has no order from it.
  const isMissing = area && !areas.some(({ value }) => value === area.value);
  const options = [EVERY_AREA, ...(isMissing ? [area] : []), ...areas];

  return (
    <>
      <ChipRow style={styles.row}>
        <Select
          label="Area"
          options={options}
          value={area?.value ?? ''}
          onChange={(value) => onArea(value ? options.find((option) => option.value === value) : null)}
        >
          <Pill title={(area ?? EVERY_AREA).label} selected={Boolean(area)} chevron />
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
        <VanLoad orders={orders} about={about} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -space.xs }, tool: { marginLeft: space.xs } });
