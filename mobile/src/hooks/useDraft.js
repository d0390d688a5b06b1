import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { draftChanged, draftOpened } from '../store/booking/slice';

export const useDraft = () => useSelector((state) => state.draft);

/** Opens the wizard for `product` (`{ id, name }`), at a `departureId` and `partySize` if known. */
export function useStartBooking() {
  const dispatch = useDispatch();
  return ({ id, name }, choices) => {
    dispatch(draftOpened({ product: { id, name }, ...choices }));
    router.push(`/book/${id}`);
  };
}

/** A form over the draft's fields that `schema` names. Every keystroke is saved to the draft. */
export function useDraftForm(schema) {
  const dispatch = useDispatch();
  const draft = useDraft();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(Object.keys(schema.shape).map((name) => [name, draft[name]])),
  });
  const { subscribe } = form;

  // The form changes its values in place, and the store freezes what it is given.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(draftChanged(structuredClone(values))),
      }),
    [dispatch, subscribe],
  );
  return form;
}
