/** Starts the desktop's background process at login, and gives the app a launcher. */
export interface LoginItem {
  isEnabled(): Promise<boolean>;
  setEnabled(enabled: boolean): Promise<void>;
}
