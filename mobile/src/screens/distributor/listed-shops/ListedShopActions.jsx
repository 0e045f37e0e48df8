import { useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useOpen } from '@/hooks/useOpen';
import { EndConnectionButton } from '@/screens/common/connections/EndConnectionButton';
import { ShopPicker } from './ShopPicker';
import { asListed, useJoining } from './useJoining';

/** The foot of a listed shop's page: bringing it onto the app, or taking it out of the book. */
export function ListedShopActions({ connection }) {
  const { id, retailerName: name } = connection;
  const open = useOpen();
  const { ask, join } = useJoining();
  const [picking, setPicking] = useState(false);

  async function joinTo(account) {
    const listed = asListed(connection);
    if ((await ask(account, listed)) && (await join(account, listed)))
      open('Retailer', { connectionId: account.id });
  }

  return (
    <>
      <SectionTitle title="The app" />
      <Card rows>
        <ListRow
          icon="share-social-outline"
          title="Send the invite link"
          subtitle="The shop can then order for itself"
          chevron
          onPress={() => open('Invite', { connectionId: id })}
        />
        <Divider />
        <ListRow
          icon="link-outline"
          title="Join to its account"
          subtitle="If you have already accepted its request"
          chevron
          onPress={() => setPicking(true)}
        />
      </Card>
      <ShopPicker
        title={`Which account is ${name}?`}
        listed={false}
        visible={picking}
        onPick={joinTo}
        onClose={() => setPicking(false)}
      />
      <EndConnectionButton
        connection={connection}
        title="Remove shop"
        question={`Remove ${name}?`}
        message="Confirmed orders stay for you to finish, and past ones stay in History. This cannot be undone."
        confirmation={`${name} is removed`}
        onEnded={() => open('RetailerList', { segment: 'connected' })}
      />
    </>
  );
}
