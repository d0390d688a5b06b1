import { placesFor } from '@solferd/rules/party.js';
import { bedsIn } from '@solferd/rules/pricing.js';
import { useDispatch } from 'react-redux';

import { useDraftPrice } from '../../hooks/useDraftPrice';
import { useWords } from '../../hooks/useWords';
import { draftChanged } from '../../store/booking/slice';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { WizardStep } from './WizardStep';

const LOW_STOCK_THRESHOLD = 3;

function RoomOption({ room, nights, count, maxCount, onChange }) {
  const { t, money } = useWords();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{room.name}</Text>
        {room.description && (
          <Text variant="small" color="muted">
            {room.description}
          </Text>
        )}
      </Column>
      <Row wrap gap="sm">
        <Pill icon="bed-outline" label={t('booking.beds', { count: room.beds })} />
        {room.left <= LOW_STOCK_THRESHOLD && (
          <Pill
            tone={room.left ? 'warning' : 'bad'}
            label={room.left ? t('booking.roomsLeft', { left: room.left }) : t('booking.soldOut')}
          />
        )}
      </Row>
      <Row spread wrap>
        <Text variant="strong" color="navy">
          {room.price ? `+ ${money(room.price * nights)}` : t('booking.included')}
        </Text>
        <Stepper
          label={room.name}
          value={count}
          max={Math.min(room.left, maxCount)}
          onChange={onChange}
        />
      </Row>
    </Card>
  );
}

export function RoomsStep({ departure }) {
  const { t, explain } = useWords();
  const dispatch = useDispatch();
  const { heads, rooms, total, problem } = useDraftPrice(departure);
  const countOf = (room) => rooms.find(({ room_id }) => room_id === room.id)?.count ?? 0;

  function choose(changed, count) {
    const counts = departure.rooms.map((room) => ({
      room_id: room.id,
      count: room === changed ? count : countOf(room),
    }));
    dispatch(draftChanged({ rooms: counts.filter((choice) => choice.count > 0) }));
  }

  const confirmRooms = (openNextStep) => () => {
    dispatch(draftChanged({ confirmedRooms: rooms }));
    openNextStep();
  };

  return (
    <WizardStep
      step="rooms"
      trip={departure}
      guard={confirmRooms}
      bar={{ amount: total, disabled: Boolean(problem) }}>
      <Notice
        tone={problem ? 'warning' : 'good'}
        title={t('booking.bedsFor', {
          beds: t('booking.beds', { count: bedsIn(departure, rooms) }),
          people: t('common.travellerCount', { count: placesFor(heads) }),
        })}
        message={problem ? explain(problem) : t('booking.everyoneSleeps')}
      />
      {departure.rooms.map((room) => (
        <RoomOption
          key={room.id}
          room={room}
          nights={departure.nights}
          count={countOf(room)}
          maxCount={placesFor(heads)}
          onChange={(count) => choose(room, count)}
        />
      ))}
    </WizardStep>
  );
}
