import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { ChoiceCard } from '@/components/forms/ChoiceCard';
import { FieldError } from '@/components/forms/FieldError';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { space } from '@/constants/theme';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';
import { useSaved } from '@/hooks/useSaved';
import { deviceTimeZone } from '@/services/deviceFormat';
import { keptInvite } from '@/services/invites';
import { signOut } from '@/store/account';
import { selectSession } from '@/store/session/slice';
import { DEFAULT_LOCALE } from '@rules/zones';
import { BusinessFields } from '../common/account/BusinessFields';
import { useBusinessForm } from '../common/account/useBusinessForm';
import { useVerifyOffer } from '../common/account/VerifyOffer';

const ROLE_CARDS = [
  {
    value: 'retailer',
    title: 'Retailer',
    subtitle: 'I run a shop and order milk',
    icon: 'storefront-outline',
  },
  {
    value: 'distributor',
    title: 'Distributor',
    subtitle: 'I supply milk to shops',
    icon: 'business-outline',
  },
];

export function RoleSetupScreen() {
  const dispatch = useDispatch();
  const { phone } = useSelector(selectSession);
  const [awaited] = useAwaitedCode();
  const awaitsCode = awaited?.purpose === 'verify';
  const [kept, setKept] = useSaved('roleSetup');
  const form = useBusinessForm(
    awaitsCode && kept
      ? { ...kept, phone: awaited.to }
      : { phone, timeZone: deviceTimeZone ?? DEFAULT_LOCALE.timeZone },
  );
  const [, setOffered] = useVerifyOffer();

  async function finish() {
    if (await form.save()) setOffered(true);
  }

  // A phone may close the app while its owner reads the SMS.
  const keepTyped = useEffectEvent(() => setKept(awaitsCode ? form.values : undefined));
  useEffect(() => {
    keepTyped();
  }, [awaitsCode]);

  // Only shops are sent invites.
  const chooseRetailer = useEffectEvent(() => form.values.role || form.set('role', 'retailer'));
  useEffect(() => {
    keptInvite().then((invite) => invite && chooseRetailer());
  }, []);

  const footer = (
    <>
      <FieldError>{form.errors.form}</FieldError>
      <Button title="Continue" busy={form.saving} onPress={finish} />
    </>
  );

  return (
    <Screen
      scroll
      title="Your business"
      footer={footer}
      action={<Button variant="link" title="Sign out" onPress={() => dispatch(signOut())} />}
    >
      <SectionTitle title="What do you do?" />
      <View role="radiogroup" aria-label="Role" style={styles.roles}>
        {ROLE_CARDS.map(({ value, ...card }) => (
          <ChoiceCard
            key={value}
            {...card}
            selected={form.values.role === value}
            onPress={() => form.set('role', value)}
          />
        ))}
      </View>
      {form.errors.role ? (
        <FieldError>{form.errors.role}</FieldError>
      ) : (
        <Text variant="meta">This cannot be changed later.</Text>
      )}
      <BusinessFields form={form} awaitsCode={awaitsCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({ roles: { gap: space.sm } });
