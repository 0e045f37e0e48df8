import { Fragment } from 'react';
import { compareText } from '@rules/sorting';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { HolidayRow } from '@/screens/common/standing/HolidayRow';

export function HolidayList({ holidays }) {
  return (
    <Card rows>
      {[...holidays]
        .sort((a, b) => compareText(a.from, b.from))
        .map((holiday, place) => (
          <Fragment key={holiday.id}>
            {place > 0 ? <Divider /> : null}
            <HolidayRow holiday={holiday} />
          </Fragment>
        ))}
    </Card>
  );
}
