// On a phone, the form takes a tap in at once.

export const answerStep = (input, quantity, commit) => commit();

export const answerAdd = (commit) => commit();
