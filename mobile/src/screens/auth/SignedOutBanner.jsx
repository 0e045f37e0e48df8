import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { countOf } from '@rules/text';
import { Banner } from '@/components/feedback/Banner';
import { countOrdersWaiting } from '@/store/queue/stored';
import { selectSession } from '@/store/session/slice';

/** Says that a session has ended. Orders that it left unsent are counted on disk, so a restart does not hide them. */
export function SignedOutBanner() {
  const dispatch = useDispatch();
  const { expired, deleted } = useSelector(selectSession);
  const [waiting, setWaiting] = useState(0);
  useEffect(() => void dispatch(countOrdersWaiting()).then(setWaiting, console.warn), [dispatch]);

  if (deleted) return <Banner kind="info" text="Your account has been deleted." />;
  if (waiting > 0) {
    return (
      <Banner
        kind="error"
        title={`${countOf(waiting, 'order is', 'orders are')} waiting on this phone`}
        text="You were signed out. Nothing is sent until you sign in to the same account."
      />
    );
  }
  return expired ? <Banner text="You were signed out. Sign in again to carry on." /> : null;
}
