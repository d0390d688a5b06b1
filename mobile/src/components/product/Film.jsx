import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useWords } from '../../hooks/useWords';
import { colors, radii } from '../../theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Picture } from '../Picture';

function Player({ url, onFail }) {
  const player = useVideoPlayer(useMediaUrl(url));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFail());
  useEffect(() => {
    player.play();
  }, [player]);
  return (
    <VideoView
      player={player}
      playsInline
      fullscreenOptions={{ enable: true }}
      style={styles.player}
    />
  );
}

/** Nothing is downloaded until Play is pressed, and the film stops when the screen is left. */
export function Film({ url, poster }) {
  const { t } = useWords();
  const [state, setState] = useState('waiting');
  if (!useIsFocused() && state === 'playing') setState('waiting');

  return (
    <>
      <Picture url={poster} style={styles.frame}>
        {state === 'playing' ? (
          <Player url={url} onFail={() => setState('failed')} />
        ) : (
          <Button
            variant="navy"
            icon="play"
            label={t('product.play')}
            onPress={() => setState('playing')}
          />
        )}
      </Picture>
      {state === 'failed' && <Notice tone="bad" message={t('product.filmFailed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 16 / 9,
    borderRadius: radii.xl,
  },
  player: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.navy },
});
