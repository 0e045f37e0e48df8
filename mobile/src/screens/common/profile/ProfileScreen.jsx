import { Fragment } from 'react';
import { Avatar } from '@/components/display/Avatar';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { useUser } from '@/hooks/useUser';
import { useOpen } from '@/hooks/useOpen';
import { unbrokenPhone } from '@/screens/common/connections/words';
import { openPrivacyPage } from '@/services/privacy';
import { LeaveButtons } from './LeaveButtons';
import { NotificationSettings } from './NotificationSettings';

const ROLE_NAMES = { retailer: 'Retailer', distributor: 'Distributor' };

const DISTRIBUTOR_ROWS = [
  {
    screen: 'OrderingHours',
    title: 'Ordering hours',
    subtitle: 'Closing times and closed dates',
    icon: 'time-outline',
    tone: 'pending',
  },
  { screen: 'Rounds', title: 'Rounds', subtitle: 'Which van serves which shop', icon: 'bus-outline' },
  { screen: 'History', title: 'Order history', icon: 'receipt-outline', tone: 'info' },
];

const VERIFIED = { icon: 'shield-checkmark-outline', tone: 'success' };
const UNVERIFIED = { icon: 'shield-outline', tone: 'pending' };

function emailRow({ email, emailVerified }) {
  if (!email) return { title: 'Add an email', subtitle: 'A way in if you lose your phone', ...UNVERIFIED };
  const row = emailVerified
    ? { title: 'Email verified', ...VERIFIED }
    : { title: 'Verify your email', ...UNVERIFIED };
  return { subtitle: email, ...row };
}

function rowsFor(user) {
  const { role, phone, phoneVerified, email, formerEmail, hasPassword } = user;
  const phoneRow = phoneVerified
    ? { title: 'Number verified', ...VERIFIED }
    : { title: 'Verify your number', ...UNVERIFIED };
  return [
    { screen: 'BusinessDetails', title: 'Business details', icon: 'create-outline' },
    ...(role === 'distributor' ? DISTRIBUTOR_ROWS : []),
    { screen: 'VerifyPhone', subtitle: unbrokenPhone(phone), ...phoneRow },
    { screen: 'VerifyEmail', ...emailRow(user) },
    (email || formerEmail) && {
      screen: 'ChangePassword',
      title: hasPassword ? 'Change password' : 'Set a password',
      icon: 'key-outline',
      tone: 'neutral',
    },
  ].filter(Boolean);
}

/** `notificationRows` are those that only one role has. */
export function ProfileScreen({ notificationRows }) {
  const user = useUser();
  const open = useOpen();

  return (
    <Screen scroll title="Profile">
      <Card rows>
        <ListRow
          left={<Avatar name={user.businessName} size={56} />}
          title={<Text variant="section">{user.businessName}</Text>}
          subtitle={[ROLE_NAMES[user.role], user.area].filter(Boolean).join(' · ')}
        />
      </Card>
      {user.role === 'distributor' && !user.foundByPhone && (
        <Banner text="Shops cannot find you by phone: another distributor verified your number. Change it, or verify it yourself." />
      )}
      {user.formerEmail ? (
        <Banner
          title={`Another account proved that ${user.formerEmail} is theirs`}
          text="You still sign in with it and your password, but its codes no longer open this account."
          action={{ label: 'Add my own email', onPress: () => open('VerifyEmail') }}
        />
      ) : null}
      {user.signInPhone && !user.phoneVerified ? (
        <Banner
          title={`Signs in with ${unbrokenPhone(user.signInPhone)}`}
          text="Whoever has that number can open this account. Verify your contact phone to sign in with it instead."
          action={{ label: 'Verify', onPress: () => open('VerifyPhone') }}
        />
      ) : null}
      <Card rows>
        {rowsFor(user).map(({ screen, ...row }, place) => (
          <Fragment key={screen}>
            {place > 0 && <Divider />}
            <ListRow chevron onPress={() => open(screen)} {...row} />
          </Fragment>
        ))}
        <Divider />
        <ListRow
          chevron
          role="link"
          title="Privacy"
          icon="lock-closed-outline"
          tone="neutral"
          onPress={openPrivacyPage}
        />
      </Card>
      <NotificationSettings>{notificationRows}</NotificationSettings>
      <LeaveButtons />
    </Screen>
  );
}
