// A browser sends the queue only while the page is open.
export function defineBackgroundWork() {}

export const setBackgroundWork = async () => {};
