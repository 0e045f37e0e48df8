import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { showToast } from '@/components/feedback/toast';
import { FieldError } from '@/components/forms/FieldError';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useOpen } from '@/hooks/useOpen';
import { areaAndContact } from '@/screens/common/connections/words';
import { useConnections } from '@/store/api/connections';
import { useAddShop } from '@/store/api/shops';
import { createShopIndex, detailsOf } from '@rules/listed-shops';
import { ShopFields } from './ShopFields';
import { useShopForm } from './useShopForm';

const isItAnother = (known) => ({
  title: `You already have ${known.businessName}`,
  message: areaAndContact(known.area, known.phone),
  choices: [{ label: 'Add another shop' }],
});

export function AddShopScreen({ navigation }) {
  const form = useShopForm();
  const leave = useLeaveGuard(form.hasChanges);
  const open = useOpen();
  const confirm = useConfirm();
  const { data: book = [] } = useConnections('accepted');
  const [addShop, { isLoading, error: lastError }] = useAddShop();

  async function add() {
    const details = form.readDetails();
    if (!details) return;
    // After a lost reply the namesake may be this very shop, and sending again cannot double it.
    const known = lastError?.code !== 'outcome_unknown' && createShopIndex(book.map(detailsOf)).find(details);
    if (known && !(await confirm(isItAnother(known)))) return;
    const { data, error } = await addShop(details);
    if (error) return form.refuse(error);
    showToast({ text: `${data.retailerName} is added` });
    leave();
    open('Retailer', { connectionId: data.id });
  }

  const footer = (
    <>
      <FieldError>{form.errors.form}</FieldError>
      <Button title="Add shop" busy={isLoading} onPress={add} />
    </>
  );
  return (
    <Screen title="Add shop" back scroll footer={footer}>
      <Text color="secondary">For a shop without the app. You enter its orders, and only you see it.</Text>
      <ShopFields form={form} onSubmit={add} />
      <Card rows>
        <ListRow
          icon="clipboard-outline"
          title="Paste a list"
          subtitle="Add many shops from a spreadsheet or a chat"
          chevron
          onPress={() => navigation.replace('PasteShops')}
        />
      </Card>
    </Screen>
  );
}
