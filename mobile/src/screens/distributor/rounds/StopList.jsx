import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { CardSlice } from '@/components/layout/CardSlice';
import { List } from '@/components/layout/List';
import { Row } from '@/components/layout/Row';
import { mainPart, space } from '@/constants/theme';

const NUMBER_WIDTH = 60;
const NARROWEST_NAME = 80;

function StopRow({ stop: { id, retailerName: name, retailerArea, typed, problem }, number, isLast, form }) {
  const scale = useTextScale();
  const arrow = { size: 20, color: 'accent' };
  return (
    <Row wrap style={styles.row}>
      <Field
        hideLabel
        label={`Stop number of ${name}`}
        inputMode="numeric"
        selectTextOnFocus
        value={typed ?? String(number)}
        onChangeText={(text) => form.type(id, text)}
        onSubmitEditing={form.sort}
        style={{ width: NUMBER_WIDTH * scale }}
      />
      <View style={[mainPart, { flexBasis: NARROWEST_NAME * scale }]}>
        <Text variant="strong">{name}</Text>
        {retailerArea ? <Text variant="meta">{retailerArea}</Text> : null}
        <FieldError>{problem}</FieldError>
      </View>
      <Row gap={0}>
        <IconButton
          {...arrow}
          icon="arrow-up"
          label={`Move ${name} earlier`}
          disabled={number === 1}
          onPress={() => form.step(id, -1)}
        />
        <IconButton
          {...arrow}
          icon="arrow-down"
          label={`Move ${name} later`}
          disabled={isLast}
          onPress={() => form.step(id, 1)}
        />
      </Row>
    </Row>
  );
}

/** A round's stops in order. Rows hold still while numbers are typed. `form` is what `useRoundForm` gives. */
export function StopList({ header, form, onChooseShops }) {
  const { stops } = form;
  const hint = stops.length > 0 && (
    <Row>
      <Text variant="meta" style={styles.hint}>
        Type the number that a stop should have, or use the arrows.
      </Text>
      <Button
        variant="link"
        icon="swap-vertical"
        title="Sort"
        disabled={!form.isUnsorted}
        onPress={form.sort}
      />
    </Row>
  );
  return (
    <List
      joined
      data={stops}
      header={
        <>
          {header}
          {hint}
        </>
      }
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === stops.length - 1}>
          <StopRow stop={item} number={index + 1} isLast={index === stops.length - 1} form={form} />
        </CardSlice>
      )}
      empty={
        <EmptyState
          icon="bus-outline"
          title="No stops yet"
          action={{ label: 'Choose shops', onPress: onChooseShops }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, justifyContent: 'flex-end' },
  hint: { flex: 1 },
});
