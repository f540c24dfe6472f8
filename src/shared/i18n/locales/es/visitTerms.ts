import type * as en from '../en/visitTerms';

export const visitTerms: typeof en.visitTerms = {
  visitTerms: {
    window: 'Horario',
    windowFrom: 'Desde {{time}}',
    windowUntil: 'Hasta {{time}}',
    anyTime: 'Sin hora',
    reversedWindow: 'No puede ser antes del inicio.',
    collect: 'Cobrar {{amount}}',
    collectHint: 'Déjalo en blanco si el chofer no cobra nada.',
  },
  timeField: {hour: 'Hora', minute: 'Minutos', done: 'Listo'},
  moreOptions: {title: 'Más opciones'},
};
