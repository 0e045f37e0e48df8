/** This is the installed app already. */
export function OpenInAppOffer() {
  return null;
}
