// In a browser expo-print ignores its page and prints the app, so the page gets a frame of its own.

let frame = null;

export function printPage(html) {
  // Some browsers print after `print()` has returned, so a frame stays until the next one.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
  frame.setAttribute('aria-hidden', 'true');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  const page = frame.contentWindow;
  return loaded.then(() => page.print());
}
