export interface ShortcutOptions {
  enabled?: boolean;
  /** Whether it works inside a text field. By default, only one with `mod` or `alt` does. */
  whileTyping?: boolean;
}

/**
 * Runs `action` on a key such as `mod+k`, `alt+ArrowDown` or `/`, unless a dialog is open. `mod` is
 * Command on a Mac and Control elsewhere. Phones have no shortcuts.
 */
export const useShortcut: (
  keys: string | readonly string[],
  action: () => void,
  options?: ShortcutOptions,
) => void = () => {};

/** The keys as this keyboard prints them, or null where there are no shortcuts. */
export const shortcutLabel: (keys: string) => string | null = () => null;
