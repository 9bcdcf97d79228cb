export { startApp, type App } from './app';
export { DESKTOP, PHONE } from './browser';
export { runCommand, temporaryFolder } from './command';
export { SESSION_PROGRAMS, startDesktopSession } from './desktop-session';
