import type { ProcessControl } from '../protocol';

/** Shows a screen in the open window if there is one, and otherwise in a new one. */
export async function showWindow(control: ProcessControl, path?: string) {
  if (await control.steerWindow(path)) return;
  const { launchBrowser } = await import('./launch');
  await launchBrowser(await control.createLink(path ?? '/'));
}
