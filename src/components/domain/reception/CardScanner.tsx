import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useScanDeduplication } from '../../../hooks/useScanDeduplication';
import { useTheme } from '../../../theme/theme';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../theme/tokens';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { InlineAlert } from '../../ui/InlineAlert';
import { CameraDeniedCard } from './CameraDeniedCard';

const MIN_PREVIEW_HEIGHT = 190;
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'pdf417', 'aztec', 'datamatrix', 'code128', 'code39', 'ean13'],
};

interface CardScannerProps {
  hint: string;
  /** The share of the window's height that the preview takes. */
  heightRatio: number;
  /** Called once per card held in view; no other card is reported until it resolves. */
  onScan: (text: string) => Promise<unknown>;
}

interface ViewfinderProps extends Pick<CardScannerProps, 'hint'> {
  onBarcode: (text: string) => void;
  onMountError: () => void;
}

/** Unmounting releases the camera and turns the torch off. */
function Viewfinder({ hint, onBarcode, onMountError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <CameraView
        testID="camera"
        style={StyleSheet.absoluteFill}
        enableTorch={isTorchOn}
        barcodeScannerSettings={BARCODE_SETTINGS}
        // On Android `data` is a display form of the content; `raw` is the exact text.
        onBarcodeScanned={({ raw, data }) => onBarcode(raw ?? data)}
        onMountError={onMountError}
      />
      <AppIcon name="scan-outline" size={140} color="onGradient" />
      <View style={[styles.hint, { backgroundColor: colors.backdrop }]}>
        <AppText color="onGradient" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {hint}
        </AppText>
      </View>
      <View style={styles.torch}>
        <IconButton
          variant={isTorchOn ? 'outlined' : 'onDark'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'reception.torchOff' : 'reception.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

export function CardScanner({ hint, heightRatio, onScan }: CardScannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = Math.max(useWindowDimensions().height * heightRatio, MIN_PREVIEW_HEIGHT);
  const isActive = useIsScreenActive();
  const { status, requestAccess } = useCameraAccess(isActive);
  const handleBarcode = useScanDeduplication(onScan, isActive);
  const [hasMountError, setHasMountError] = useState(false);

  if (status === 'denied') return <CameraDeniedCard requestAccess={requestAccess} />;
  if (hasMountError) {
    const retryAction = { label: t('common.retry'), onPress: () => setHasMountError(false) };
    return (
      <InlineAlert
        tone="warning"
        icon="videocam-off-outline"
        title={t('reception.cameraFailed')}
        message={t('reception.typeInstead')}
        action={retryAction}
      />
    );
  }
  return (
    <View style={[styles.frame, { height, backgroundColor: colors.cameraBackground }]}>
      {isActive && status === 'granted' && (
        <Viewfinder
          hint={hint}
          onBarcode={handleBarcode}
          onMountError={() => setHasMountError(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  hint: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tight,
    borderRadius: radii.pill,
  },
  torch: { position: 'absolute', top: spacing.medium, end: spacing.medium },
});
