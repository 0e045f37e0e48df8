import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { invitedBy } from '@/services/invites';
import { useFindDistributor } from '@/store/api/connections';
import { readSearchKey, regionOfPhone } from '@rules/contact';

// A complete phone number is searched for at once. An email looks complete at "gmail.co" too, and each
// search counts against the rate limit, so emails and error messages wait until the typing stops.
const NUMBER_PAUSE_MS = 200;
const TYPING_PAUSE_MS = 900;

/** What the box asks for: `{ uid }`, `{ key, kind }`, `{ problem, incomplete, choices }`, or `{}` for nothing. */
function readWanted(text, invite, region) {
  if (text.trim() === '') return invite ? { uid: invite } : {};
  const uid = invitedBy(text);
  if (uid) return { uid };
  const { value, pair, ...reading } = readSearchKey(text, region);
  // Only the server knows whether a number and an email are one distributor's. If not, the problem stands.
  return { key: pair ? `${pair.phone}, ${pair.email}` : value, ...reading };
}

const isSameSearch = (one, other) => one.key === other.key && one.uid === other.uid;

const isSame = (one, other) => isSameSearch(one, other) && one.problem === other.problem;

/**
 * The search box and its answer; an empty box looks up `invite`, a distributor's uid.
 * `state` is "idle", "problem", "searching", "offline", "found" (with `match`) or "failed" (with `error`).
 */
export function useDistributorSearch(invite) {
  const region = regionOfPhone(useUser()?.phone);
  const offline = useIsOffline();
  const [box, setBox] = useState({ text: '', typing: false });
  // The hook follows its latest call alone, so a slow answer cannot replace a newer one.
  const [find, lookup] = useFindDistributor();

  const wanted = readWanted(box.text, invite, region);
  const { key, uid, kind, problem } = wanted;
  const { data: match, error } =
    lookup.originalArgs && isSameSearch(lookup.originalArgs, wanted) ? lookup : {};
  const searchable = Boolean(key ?? uid);
  const due = searchable && !box.typing && !offline;

  useEffect(() => {
    if (!box.typing) return;
    const pause = kind === 'phone' ? NUMBER_PAUSE_MS : TYPING_PAUSE_MS;
    const timer = setTimeout(setBox, pause, { ...box, typing: false });
    return () => clearTimeout(timer);
  }, [box, kind]);

  const findUnlessFound = useEffectEvent(() => match ?? find({ key, uid }));
  useEffect(() => {
    if (due) findUnlessFound();
  }, [due, key, uid]);

  function setText(text) {
    const same = isSame(readWanted(text, invite, region), wanted);
    const keystroke = Math.abs(text.length - box.text.length) === 1;
    if (!same) lookup.reset();
    setBox({ text, typing: keystroke && (box.typing || !same) });
  }

  function searchNow() {
    if (box.typing) setBox({ ...box, typing: false });
    else if (searchable && !lookup.isLoading) find({ key, uid });
  }

  function stateNow() {
    if (box.typing || !(searchable || problem)) return 'idle';
    if (problem && (!searchable || error?.code === 'invalid')) return 'problem';
    if (match) return 'found';
    if (offline && (!error || error.temporary)) return 'offline';
    return error ? 'failed' : 'searching';
  }

  return { text: box.text, setText, searchNow, state: stateNow(), wanted, match, error };
}
