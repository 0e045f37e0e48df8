export const FIRST_VISIT_KILOBYTES = 400;

/** An address on the app's origin that loads nothing, from which a visit can be watched from its start. */
export const BLANK_PAGE = 'metadata.json';

/** Gives `kilobytes()`: what the page has received since, as it came over the wire, with its headers. */
export async function watchTraffic(devtools) {
  const received = new Map();
  devtools.on('Network.dataReceived', ({ requestId, encodedDataLength }) =>
    received.set(requestId, (received.get(requestId) ?? 0) + encodedDataLength),
  );
  devtools.on('Network.loadingFinished', ({ requestId, encodedDataLength }) =>
    received.set(requestId, encodedDataLength),
  );
  await devtools.send('Network.enable');
  return () => [...received.values()].reduce((sum, bytes) => sum + bytes, 0) / 1000;
}
