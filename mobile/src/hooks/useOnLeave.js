import { useEffect, useRef } from 'react';

/** Calls the latest `leave` when the component goes away. */
export function useOnLeave(leave) {
  const latest = useRef(leave);
  useEffect(() => {
    latest.current = leave;
  });
  useEffect(() => () => latest.current(), []);
}
