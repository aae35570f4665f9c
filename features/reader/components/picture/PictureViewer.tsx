import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { PagePicture } from '@/engine/layout/page';
import { t } from '@/lib/i18n/strings';
import { threadPacer } from '@/lib/threadPacer';
import { IconButton } from '@/shared/components/IconButton';
import { Message } from '@/shared/components/Message';
import { useDoubleTapGuard } from '@/shared/surface/DoubleTapGuard';
import { TopLayer } from '@/shared/surface/TopLayer';
import { TouchBarrier } from '@/shared/surface/TouchBarrier';
import { useStepBack } from '@/shared/surface/useStepBack';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { ZoomedPicture } from './ZoomedPicture';

/** A page's picture over the whole screen, to pinch and pan. */
export function PictureViewer({ picture, onClose }: { picture: PagePicture; onClose: () => void }) {
  const tones = useTones();
  const { top, right } = useSafeAreaInsets();
  const size = fitContainer(picture.width / picture.height, useSafeAreaFrame());
  const [bytes, setBytes] = useState<Uint8Array | 'reading' | 'failed'>('reading');
  useEffect(() => void picture.file.read(threadPacer()).then(setBytes, () => setBytes('failed')), [picture]);
  useStepBack(onClose);
  useDoubleTapGuard();

  const colors = { backgroundColor: tones.surface, borderColor: tones.edge };
  return (
    <TopLayer>
      <TouchBarrier
        testID="picture-viewer"
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { backgroundColor: tones.canvas }]}
      >
        {bytes === 'failed' && <Message figure="image" title={t('picture.failed')} />}
        {typeof bytes !== 'string' && (
          <ZoomedPicture bytes={bytes} size={size} onError={() => setBytes('failed')} />
        )}
        <IconButton
          icon="x"
          label={t('picture.close')}
          onPress={onClose}
          style={[styles.close, colors, { top: top + GAP.x2, right: right + GAP.x2 }]}
        />
      </TouchBarrier>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  close: { position: 'absolute', borderWidth: StyleSheet.hairlineWidth, borderRadius: CORNER.round },
});
