import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { dateLabel } from '@rules/dates';
import { repetitionReason } from '@rules/planning/schedule-words';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { HolidayRow } from '../standing/HolidayRow';
import { DayRow } from './DayRow';
import { nextDays } from './days';

function AnyRow({ row, ...shared }) {
  if (row.holiday) return <HolidayRow holiday={row.holiday} />;
  if (row.through === row.date) return <DayRow repetition={row} {...shared} />;
  return (
    <ListRow title={`${dateLabel(row.date)} to ${dateLabel(row.through)}`} subtitle={repetitionReason(row)} />
  );
}

export function NextDays({ standingOrder, inputs, actions }) {
  const open = useOpen();
  const { rows, remark } = nextDays(standingOrder, inputs);
  return (
    <>
      <SectionTitle
        title="Next 14 days"
        action={
          standingOrder.listed ? null : (
            <Button
              variant="link"
              icon="airplane-outline"
              title="Shop holiday"
              onPress={() => open('Holiday')}
            />
          )
        }
      />
      <Card rows>
        {remark ? (
          <Text color="secondary" style={styles.remark}>
            {remark}
          </Text>
        ) : null}
        {rows.map((row, place) => (
          <Fragment key={row.date}>
            {place > 0 || remark ? <Divider /> : null}
            <AnyRow row={row} standingOrder={standingOrder} inputs={inputs} actions={actions} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ remark: { paddingVertical: space.md } });
