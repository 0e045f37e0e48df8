import { Banner } from '@/components/feedback/Banner';

/** Says which of the list's `filters` leave orders out of a total. */
export function Narrowing({ filters: { status, area, search }, onClear }) {
  const sentences = [
    status && `Only ${status} orders are counted.`,
    area && `Only shops in ${area} are counted.`,
    search.trim() && `Only shops with “${search.trim()}” in their name are counted.`,
  ].filter(Boolean);
  return sentences.length > 0 ? (
    <Banner
      icon="funnel-outline"
      text={sentences.join('\n')}
      action={{ label: 'Count all orders', onPress: onClear }}
    />
  ) : null;
}
