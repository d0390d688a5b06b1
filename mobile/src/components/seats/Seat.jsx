import { memo } from 'react';

import { useWords } from '../../hooks/useWords';
import { haptics } from '../../utils/haptics';
import { Tap } from '../Tap';
import { SeatShape } from './SeatShape';

export function initialsOf(name) {
  const [first, ...rest] = name.split(/\s+/).map(([letter]) => letter);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

// A wide body has hundreds of these, and a tap changes one or two.
export const Seat = memo(function Seat({ code, look, place, price, sitter, disabled, act }) {
  const { t, money } = useWords();
  const taken = look === 'taken';
  const label = [code, t(`seats.places.${place}`), t(`seats.looks.${look}`)];

  function tap() {
    haptics.pick();
    act({ type: 'tapped', code });
  }

  return (
    <Tap
      role="checkbox"
      aria-checked={Boolean(sitter)}
      aria-label={label.concat(taken ? [] : (sitter ?? money(price))).join(', ')}
      disabled={disabled || taken}
      onPress={tap}>
      <SeatShape look={look} mark={sitter ? initialsOf(sitter) : code.at(-1)} />
    </Tap>
  );
});
