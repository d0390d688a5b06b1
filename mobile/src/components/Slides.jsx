import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { useWords } from '../hooks/useWords';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Picture } from './Picture';
import { Text } from './Text';

const SLIDE_ANIMATION = { type: 'timing', duration: 300 };
const SNAP_MOMENTUM_SECONDS = 0.2;

function allowVerticalScrolling(pan) {
  pan.activeOffsetX([-spacing.md, spacing.md]);
  pan.config.touchAction = 'pan-y';
}

const renderPicture = ({ item }) => <Picture url={item} style={styles.picture} />;

/** Pictures to swipe through, under any `children`, with arrows that `arrowsStyle` places. */
export function Slides({ urls, index, onChange, style, arrowsStyle, children }) {
  const { t } = useWords();
  const carousel = useRef(null);
  const count = urls.length;
  if (count < 2)
    return (
      <Picture url={urls[0]} style={style}>
        {children}
      </Picture>
    );

  const renderArrow = (step, icon) => (
    <IconButton
      icon={icon}
      variant="navy"
      label={t(`explore.slide.${step}`)}
      onPress={() => carousel.current[step]()}
    />
  );
  return (
    <View style={style}>
      <Carousel
        ref={carousel}
        loop
        data={urls}
        renderItem={renderPicture}
        renderWindowSize={3}
        animation={SLIDE_ANIMATION}
        // The default "page" mode undoes a drag of any length if it ends with zero velocity.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_SECONDS}
        onConfigurePanGesture={allowVerticalScrolling}
        onProgressChange={(progress) => onChange(((Math.round(progress) % count) + count) % count)}
        style={styles.fill}
      />
      {children}
      <Row gap="none" style={[styles.arrows, arrowsStyle]}>
        {renderArrow('prev', 'chevron-left')}
        <Text
          variant="label"
          color="onNavy"
          maxFontSizeMultiplier={1.2}>{`${index + 1}/${count}`}</Text>
        {renderArrow('next', 'chevron-right')}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A mouse would drag the picture itself.
  picture: { flex: 1, pointerEvents: 'none' },
  arrows: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.navy },
});
