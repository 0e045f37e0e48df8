import { Text } from '@/components/base/Text';
import { CallButton } from '@/components/display/CallButton';
import { QueryState } from '@/components/feedback/QueryState';
import { ListRow } from '@/components/layout/ListRow';
import { usePartnerQueries } from '@/store/partners';
import { effectsInWords } from './effects';

function Effects({ partner, holiday, previous }) {
  const { changes, warnings } = effectsInWords(holiday, partner, previous);
  return (
    <ListRow
      title={partner.name}
      subtitle={changes.length + warnings.length === 0 ? 'No order or standing order changes.' : null}
      right={warnings.length > 0 ? <CallButton name={partner.name} phone={partner.phone} /> : null}
    >
      {changes.map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      {warnings.map((sentence) => (
        <Text key={sentence} variant="chip" color="notice">
          {sentence}
        </Text>
      ))}
    </ListRow>
  );
}

/** What a holiday does with one distributor. `holiday` is null when the `previous` one is taken back. */
export function PartnerEffects(props) {
  const query = usePartnerQueries(props.partner);
  return (
    <QueryState query={props.partner.complete ? query : { ...query, data: undefined }} rows={1}>
      <Effects {...props} />
    </QueryState>
  );
}
