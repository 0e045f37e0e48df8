// A phone has every screen installed.
import * as screens from './laterScreens';

const BY_NAME = { ...screens };

export const laterScreen = (name) => BY_NAME[name];

export const laterPart = laterScreen;

export const LaterScreensLoader = () => null;
