import { APP_RETURN_URL, RETURN_PATH } from '../../rules/google-return.js';
import { pageRoute } from '../http/page.js';

// Google's answer is in the fragment, which reaches no server and no log. Some browsers open an app only after a tap.
const GOOGLE_RETURN = {
  title: 'Back to Milk Orders',
  body: '<p>The app finishes signing you in.</p><a class="button" id="app">Open Milk Orders</a>',
  script: `
    const address = '${APP_RETURN_URL}' + location.hash;
    document.getElementById('app').href = address;
    history.replaceState(null, '', location.pathname);
    window.onload = () => location.replace(address);`,
};

const PRIVACY = {
  title: 'Privacy in Milk Orders',
  body: `
<p>Milk Orders keeps your data on this server. Whoever runs the server can read it, and is the one to ask about it.
The app has no advertising and no tracking, and reads neither your contacts nor your location.</p>

<h2>What is stored</h2>
<ul>
<li>Your business name, area, phone number, email and settings. A password is stored only as a hash.
With Google sign-in, your Google account’s id and email.</li>
<li>Your connections, items, orders, standing orders, holidays and notices, with the notes that you type.</li>
<li>For a distributor, the name, phone and area of each shop that it lists, and its rounds.</li>
<li>Where you are signed in, and the address at which each device takes notifications.</li>
<li>On your device, a copy of your orders and any that wait for a signal.</li>
</ul>

<h2>Who sees it</h2>
<ul>
<li>The shops or distributors that you deal with see your name, area and phone, and your orders with them.</li>
<li>A shop can find a distributor by its exact phone number or email, or by its invite link.</li>
<li>Sign-in codes pass through an SMS or mail service, and notifications through the push service of your phone or
browser. Those to a browser are encrypted, so its service cannot read them.</li>
</ul>

<h2>How to delete it</h2>
<p>Sign in, in the app or at <a href="/app/">this server’s web app</a>, open Profile and choose Delete account.
Your name, area, phone and email are erased at once, with your items, standing orders and devices.</p>
<p>Past orders stay with the other party, under “Deleted account”. Backups made earlier hold your data until
whoever runs the server removes them.</p>`,
};

const PRIVACY_PATH = '/privacy';

export const privacyUrlFor = (request, { PRIVACY_URL, PUBLIC_URL }) =>
  PRIVACY_URL ||
  `${PUBLIC_URL.replace(/\/+$/, '') || `${request.protocol}://${request.host}`}${PRIVACY_PATH}`;

export function servePages(app, { PRIVACY_URL }) {
  app.get(RETURN_PATH, pageRoute(GOOGLE_RETURN));
  // The app always opens this address, so a new setting needs no new build.
  const privacy = pageRoute(PRIVACY);
  app.get(
    PRIVACY_PATH,
    PRIVACY_URL ? { ...privacy, handler: (request, reply) => reply.redirect(PRIVACY_URL) } : privacy,
  );
}
