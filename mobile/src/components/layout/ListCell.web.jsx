import { View } from 'react-native';
import { useStableCallback } from '../base/useStableCallback';

const STOPS = 'button:enabled, input:enabled, [tabindex="0"]';

const indexOf = (cell) => Number(cell.dataset.index);

/** A browser's Tab follows the page's order, which recycling shuffles. This takes it through the rows as they show. */
function tabThroughRows(event) {
  if (event.key !== 'Tab') return;
  const stopsIn = (cells) => {
    const stops = cells.flatMap((cell) => [...cell.querySelectorAll(STOPS)]);
    return event.shiftKey ? stops.reverse() : stops;
  };
  const cells = [...event.currentTarget.parentElement.children];
  const stops = stopsIn(cells.toSorted((one, other) => indexOf(one) - indexOf(other)));
  const place = stops.indexOf(event.target);
  if (place < 0) return;

  if (place < stops.length - 1) {
    event.preventDefault();
    stops[place + 1].focus();
  } else {
    // From the page's last row, the browser itself leads on to whatever follows the list.
    stopsIn(cells).at(-1).focus({ preventScroll: true });
  }
}

/**
 * react-native-web reports a layout a moment late, to the handler that it had before. If the list has
 * shrunk by then, that handler names a row that is gone and FlashList throws, so the newest is called.
 */
export function ListCell({ index, onLayout, ...rest }) {
  const reportLayout = useStableCallback(onLayout);
  return <View dataSet={{ index }} onKeyDownCapture={tabThroughRows} onLayout={reportLayout} {...rest} />;
}
