import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppServices } from '../../../hooks/useAppServices';
import { useSession } from '../../../hooks/useSession';
import { layout } from '../../../theme/layout';
import { ModalsHiddenContext } from '../../ui/ModalSheet';
import { LockScreen } from './LockScreen';

/**
 * Covers the app while it is locked. At launch no screen is mounted before the unlock; after time
 * in the background the screens stay mounted but hidden, so that typed text survives.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { backButton } = useAppServices().device;
  const isLocked = useSession((session) => session.status === 'locked');
  const isLockedSinceLaunch = useSession(
    (session) => session.status === 'locked' && session.token === null,
  );

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    return backButton.blockPresses();
  }, [backButton, isLocked]);

  return (
    <>
      <View aria-hidden={isLocked} style={[layout.fill, isLocked && styles.hidden]}>
        <ModalsHiddenContext value={isLocked}>
          {!isLockedSinceLaunch && children}
        </ModalsHiddenContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
