import { getLocalDate } from '@plinth/domain/calendar/dates';
import { focusManager } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/**
 * The device's date, read when the screen gains focus, the app returns to the foreground or the
 * time zone changes. There is no timer, so midnight does not replace what the user is reading.
 */
export function useToday(): string {
  const [{ timeZone }] = useCalendars();
  const [today, setToday] = useState(getLocalDate);
  const [previousTimeZone, setPreviousTimeZone] = useState(timeZone);
  if (timeZone !== previousTimeZone) {
    setPreviousTimeZone(timeZone);
    setToday(getLocalDate());
  }

  useFocusEffect(
    useCallback(() => {
      const refreshDate = () => setToday(getLocalDate());
      refreshDate();
      return focusManager.subscribe(refreshDate);
    }, []),
  );
  return today;
}
