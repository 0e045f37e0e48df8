/** Shows nothing: only a browser offers to open the installed app. */
export function OpenInAppOffer() {
  return null;
}
