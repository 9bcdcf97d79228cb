import { Bitter_600SemiBold } from '@expo-google-fonts/bitter/600SemiBold';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ClientProvider } from '@/ui/client/provider';
import { HEADING_FONT, useColors } from '@/ui/design';
import { ConfirmHost } from '@/ui/design/confirm';
import { KeyboardRoot } from '@/ui/design/keyboard';
import { PageChrome } from '@/ui/design/page-chrome';
import { UndoBar } from '@/ui/design/undo-bar';
import { AppLockGate } from '@/ui/lock';
import { FailureScreen } from './failure-screen';
import { Panes } from './panes';
import { useStart } from './start';

void preventAutoHideAsync();

export function Root() {
  const colors = useColors();
  const [hasFont, fontError] = useFonts({ [HEADING_FONT]: Bitter_600SemiBold });
  const { connection, error, retry } = useStart();
  const isReady = (hasFont || !!fontError) && !!(connection ?? error);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.desk }}>
      <KeyboardRoot>
        {!isReady ? null : connection ? (
          <ClientProvider connection={connection}>
            <AppLockGate>
              <Panes />
              <UndoBar />
            </AppLockGate>
            <ConfirmHost />
          </ClientProvider>
        ) : (
          <FailureScreen title="Your notes can’t be opened" error={error} retry={retry} />
        )}
        <PageChrome />
      </KeyboardRoot>
    </GestureHandlerRootView>
  );
}
