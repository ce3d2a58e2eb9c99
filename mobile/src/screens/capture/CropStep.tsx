import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, radius, space } from '../../lib/theme';
import { CropFrame, HANDLE_ROOM } from './CropFrame';
import { dragFrame, turnCrop, turnedSize, UNCROPPED, type Crop, type Grip, type Size } from './cropGeometry';
import type { Picture } from './picture';

interface Props {
  picture: Picture;
  busy: boolean;
  onConfirm: (crop: Crop) => void;
  onCancel: () => void;
}

export function CropStep({ picture, busy, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation('capture');
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const [crop, setCrop] = useState({ ...UNCROPPED, grabbed: UNCROPPED.frame });
  const onGrab = useCallback(() => setCrop((now) => ({ ...now, grabbed: now.frame })), []);
  const onDrag = useCallback(
    (grip: Grip, dx: number, dy: number) =>
      setCrop((now) => ({ ...now, frame: dragFrame(now.grabbed, grip, dx, dy) })),
    [],
  );
  const turn = (clockwise: boolean): void => setCrop((now) => ({ ...now, ...turnCrop(now, clockwise) }));

  const turned = turnedSize(picture, crop.turns);
  const margins = 2 * HANDLE_ROOM;
  const scale = Math.min((stage.width - margins) / turned.width, (stage.height - margins) / turned.height);
  const size = { width: turned.width * scale, height: turned.height * scale };
  const footer = (
    <View style={styles.footer}>
      <IconButton raised icon={RotateCcw} label={t('crop.rotateLeft')} onPress={() => turn(false)} />
      <IconButton raised icon={RotateCw} label={t('crop.rotateRight')} onPress={() => turn(true)} />
      <Button label={t('crop.confirm')} busy={busy} onPress={() => onConfirm(crop)} style={styles.confirm} />
    </View>
  );
  return (
    <Screen header={<ScreenHeader title={t('crop.title')} onBack={onCancel} />} footer={footer}>
      <View
        testID="crop-stage"
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      >
        {scale > 0 && (
          <View style={[styles.centre, { width: size.width + margins, height: size.height + margins }]}>
            <Image
              source={{ uri: picture.uri }}
              accessibilityLabel={t('picture')}
              style={[
                styles.picture,
                turnedSize(size, crop.turns),
                { transform: [{ rotate: `${crop.turns * 90}deg` }] },
              ]}
            />
            <CropFrame size={size} frame={crop.frame} onGrab={onGrab} onDrag={onDrag} />
          </View>
        )}
      </View>
      <AppText variant="small" color="secondary" centered style={styles.hint}>
        {t('crop.hint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.text,
    overflow: 'hidden',
  },
  centre: { alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', backgroundColor: colors.card },
  hint: { paddingTop: space.md, paddingHorizontal: space.lg },
  footer: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  confirm: { flex: 1 },
});
