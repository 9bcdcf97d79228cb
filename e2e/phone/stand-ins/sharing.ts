import path from 'node:path';
import { Linking, Share } from 'react-native';
import { cacheFile, readUri } from './file-system';
import { perTest, standIn } from './native';

/** What has left the app. */
export const outside = perTest(() => ({
  /** Each share sheet: `{ text }` or `{ fileName, content, mimeType }`. */
  shared: [],
  /** The HTML of each PDF. */
  printed: [],
  links: [],
  settingsOpened: 0,
  clipboard: '',
}));

standIn('ExpoSharing', {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    outside.shared.push({
      fileName: decodeURIComponent(path.basename(uri)),
      content: readUri(uri),
      mimeType,
    });
  },
});

standIn('ExpoPrint', {
  async printToFileAsync({ html }) {
    outside.printed.push(html);
    return { uri: cacheFile('print.pdf', '%PDF-1.4'), numberOfPages: 1 };
  },
});

standIn('ExpoClipboard', {
  getStringAsync: async () => outside.clipboard,
  async setStringAsync(text) {
    outside.clipboard = text;
    return true;
  },
});

Share.share = async ({ message }) => {
  outside.shared.push({ text: message });
  return { action: 'sharedAction' };
};
Linking.openURL = async (url) => void outside.links.push(url);
Linking.openSettings = async () => void (outside.settingsOpened += 1);
