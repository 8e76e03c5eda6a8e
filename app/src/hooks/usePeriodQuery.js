import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { getCountry } from '../constants/countries';
import { useSettings } from '../context/SettingsContext';
import { getPeriod } from '../domain/periods';
import { useStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

const MONDAY = 1;

/**
 * Holds a screen's chosen period and loads its data. Until an earlier period is chosen, the
 * selection follows today's date.
 * @param {string} queryName
 * @param {(db: object, period: import('../domain/periods').Period) => Promise<unknown>} load
 * @param {import('../domain/periods').Period} [initialPeriod] The settings' gauge period by default.
 * @returns {{query: object, selection: object}} `selection` holds the props of PeriodSelector.
 */
export function usePeriodQuery(queryName, load, initialPeriod) {
  const { country, gaugePeriod } = useSettings();
  const today = useToday();
  const toChoice = ({ kind, start, end }) => ({ kind, date: end < today ? start : null });
  const [choice, setChoice] = useState(initialPeriod && toChoice(initialPeriod));

  const kind = choice?.kind ?? gaugePeriod;
  const weekStartsOn = getCountry(country)?.weekStartsOn ?? MONDAY;
  const currentPeriod = getPeriod(kind, today, weekStartsOn);
  const period = getPeriod(kind, choice?.date ?? today, weekStartsOn);
  const query = useStoreQuery([queryName, period, today], (db) => load(db, period), {
    placeholderData: keepPreviousData,
  });

  return {
    query,
    selection: {
      period,
      currentPeriod,
      onKindChange: (newKind) => setChoice({ kind: newKind, date: null }),
      onPeriodChange: (newPeriod) => setChoice(toChoice(newPeriod)),
    },
  };
}
