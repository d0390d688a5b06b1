import { memo } from 'react';

import { useWords } from '../../hooks/useWords';
import { haptics } from '../../utils/haptics';
import { Tap } from '../Tap';
import { getInitials } from './initials';
import { SeatShape } from './SeatShape';

// A wide body has hundreds of these, and a tap changes one or two.
export const Seat = memo(function Seat({ code, look, place, price, sitter, disabled, act }) {
  const { t, money } = useWords();
  const taken = look === 'taken';
  const isDisabled = disabled || taken;
  const label = [code, t(`seats.places.${place}`), t(`seats.looks.${look}`)];

  function toggleSeat() {
    haptics.pick();
    act({ type: 'tapped', code });
  }

  return (
    <Tap
      role="checkbox"
      aria-checked={Boolean(sitter)}
      aria-label={label.concat(taken ? [] : (sitter ?? money(price))).join(', ')}
      disabled={isDisabled}
      dimmed={isDisabled && look !== 'bought'}
      onPress={toggleSeat}>
      <SeatShape look={look} mark={sitter ? getInitials(sitter) : code.at(-1)} />
    </Tap>
  );
});
