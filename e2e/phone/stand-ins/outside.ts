import { Linking } from 'react-native';
import { perTest, standIn } from './native';

/** What has left the app. */
export const outside = perTest(() => ({
  links: [],
  settingsOpened: 0,
  clipboard: '',
}));

standIn('ExpoClipboard', {
  getStringAsync: async () => outside.clipboard,
  async setStringAsync(text) {
    outside.clipboard = text;
    return true;
  },
});

Linking.openURL = async (url) => void outside.links.push(url);
Linking.openSettings = async () => void (outside.settingsOpened += 1);
