/** "10 Toned milk, 6 Curd 400 g": lines at their shortest, to compare in a test. */
export const briefLines = (lines) => lines.map(({ quantity, name }) => `${quantity} ${name}`).join(', ');
