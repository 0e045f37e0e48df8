import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/forms/Field';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/layout/Row';
import { Select } from '@/components/pickers/Select';
import { Text } from '@/components/base/Text';
import { size, space } from '@/constants/theme';
import { deviceRegion } from '@/services/deviceFormat';
import { useSignInOptions } from '@/store/api/auth';

const prefixOf = (region) => `+${getCountryCallingCode(region)}`;

const REGIONS = getCountries().map((region) => ({ value: region, label: `${region} ${prefixOf(region)}` }));

/** The server's region comes first: many phones are set to a country that they are not in. */
export function useLikelyRegion() {
  const { data: options } = useSignInOptions();
  return [options?.phoneRegion, deviceRegion, 'IN'].find((region) =>
    REGIONS.some(({ value }) => value === region),
  );
}

/** A phone number after a country prefix, which is hidden when the number is typed with its own. */
export function PhoneField({ region, onChangeRegion, value, ...rest }) {
  const prefix = (
    <Select label="Country code" options={REGIONS} value={region} onChange={onChangeRegion}>
      <Row gap={space.xs} style={styles.prefix}>
        <Text variant="cardTitle">{prefixOf(region)}</Text>
        <Icon name="chevron-down" size={16} />
      </Row>
    </Select>
  );
  return (
    <Field
      inputMode="tel"
      autoComplete="tel"
      value={value}
      prefix={value.trim().startsWith('+') ? null : prefix}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ prefix: { minHeight: size.touch, minWidth: size.touch } });
