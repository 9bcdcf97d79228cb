import { useEffect, useEffectEvent } from 'react';
import type { ShortcutOptions } from './shortcut';

const isMac = /Mac|iPad|iPhone/.test(navigator.userAgent);

const KEY_NAMES: Record<string, string> = {
  mod: isMac ? '⌘' : 'Ctrl',
  alt: isMac ? '⌥' : 'Alt',
  shift: isMac ? '⇧' : 'Shift',
  ArrowDown: '↓',
  ArrowUp: '↑',
  ArrowLeft: '←',
  ArrowRight: '→',
  Escape: 'Esc',
};

export const shortcutLabel = (keys: string): string =>
  keys
    .split('+')
    .map((key) => KEY_NAMES[key] ?? (key.length === 1 ? key.toUpperCase() : key))
    .join(isMac ? ' ' : '+');

function matches(event: KeyboardEvent, keys: string, whileTyping?: boolean): boolean {
  const parts = keys.split('+');
  const key = parts.at(-1) ?? '';
  const [mod, alt, shift] = ['mod', 'alt', 'shift'].map((name) => parts.includes(name));
  const isTyping = (event.target as Element).matches('input, textarea, select');
  if (isTyping && !(whileTyping ?? (mod || alt))) return false;
  // Keyboard layouts differ on which symbols and digits need Shift.
  const isSymbol = /^[^a-z]$/i.test(key);
  return (
    event.key.toLowerCase() === key.toLowerCase() &&
    (isMac ? event.metaKey : event.ctrlKey) === mod &&
    !(isMac ? event.ctrlKey : event.metaKey) &&
    event.altKey === alt &&
    (isSymbol || event.shiftKey === shift)
  );
}

export function useShortcut(
  keys: string | readonly string[],
  action: () => void,
  { enabled = true, whileTyping }: ShortcutOptions = {},
): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.isComposing || event.defaultPrevented) return;
    if (![keys].flat().some((each) => matches(event, each, whileTyping))) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (!enabled) return;
    // Captured, since react-native-web's text inputs stop their key events.
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [enabled]);
}
