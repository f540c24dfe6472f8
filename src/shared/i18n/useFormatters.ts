import {createContext, useContext} from 'react';
import type {Formatters} from './formatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters requires a FormattersContext provider');
  }
  return formatters;
}
