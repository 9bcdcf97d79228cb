import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button, Icon, makeStyles, space, Text } from '@/ui/design';

/** Hides the whole window, open sheets included. Without `onUnlock` it only hides. */
export function Cover({ onUnlock }: { onUnlock?: () => void }) {
  const styles = useStyles();
  const isLocked = !!onUnlock;
  useEffect(() => {
    // The keyboard stays above any cover, and would type into the hidden note.
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  const page = (
    <View testID="cover" style={styles.page}>
      <Icon icon={Lock} size={32} color="inkSoft" />
      {onUnlock && (
        <>
          <Text variant="heading" style={styles.heading}>
            Your notes are locked
          </Text>
          <Button label="Unlock" variant="primary" onPress={onUnlock} />
        </>
      )}
    </View>
  );

  // iOS presents one modal at a time, so there the cover cannot be one.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{page}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {page}
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    backgroundColor: colors.desk,
  },
  heading: { textAlign: 'center' },
}));
