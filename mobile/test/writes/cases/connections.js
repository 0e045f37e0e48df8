import { connectionRequestEntry } from '@/store/queue/entries';
import { signUp } from '../../../../server/test/support/people';
import { count } from '../world';

export const cases = {
  async connectionRequestEntry({ url, dairy }) {
    const stranger = await signUp(url, 'retailer');
    return {
      by: stranger,
      draft: connectionRequestEntry(dairy),
      effects: () => count(stranger, '/connections', { status: 'pending' }),
    };
  },
  moveConnection: ({ dairy, shop, connection }) => ({
    by: dairy,
    arg: { id: connection.id, status: 'disconnected' },
    effects: () => count(shop, '/notices', { title: 'Disconnected' }),
  }),
};
