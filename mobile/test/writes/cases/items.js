import { count, lacks } from '../world';

export const cases = {
  addItem: ({ dairy }) => ({
    by: dairy,
    arg: { name: 'Ghee', unit: 'kg', price: 60_000 },
    effects: () => count(dairy, '/items', { name: 'Ghee' }),
  }),
  changeItem: ({ dairy, toned }) => ({
    by: dairy,
    arg: { id: toned.id, price: 5800 },
    effects: () => count(dairy, '/items', { price: 5800 }),
  }),
  deleteItem: ({ dairy, toned }) => ({
    by: dairy,
    arg: toned.id,
    effects: () => lacks(dairy, '/items', { id: toned.id }),
  }),
};
