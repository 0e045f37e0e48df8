// A phone keeps a covered screen as it was. See covered.web.jsx for what a browser needs.
export const STACK_OPTIONS = {};
export const TABS_PROPS = {};
export const Covered = ({ children }) => children;
