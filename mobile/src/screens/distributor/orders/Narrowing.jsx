import { Banner } from '@/components/feedback/Banner';
import { NO_ROUND } from '../rounds/roundBook';

const tickedSentence = (count) =>
  count === 1 ? 'Only the ticked order is counted.' : `Only the ${count} ticked orders are counted.`;

const roundSentence = (round) =>
  round === NO_ROUND ? 'Only shops on no round are counted.' : `Only shops on ${round} are counted.`;

/** Says which of the list's `filters` leave orders out of a total. `ticked` are ids, and `outcome` ends it. */
export function Narrowing({ filters: { round, status, area, search }, ticked, outcome, onClear }) {
  const sentences = [
    ticked && tickedSentence(ticked.length),
    round && roundSentence(round),
    status && `Only ${status} orders are counted.`,
    area && `Only shops in ${area} are counted.`,
    search.trim() && `Only shops with “${search.trim()}” in their name are counted.`,
  ].filter(Boolean);
  return sentences.length > 0 ? (
    <Banner
      icon="funnel-outline"
      text={[...sentences, outcome].filter(Boolean).join('\n')}
      action={{ label: 'Count all orders', onPress: onClear }}
    />
  ) : null;
}
