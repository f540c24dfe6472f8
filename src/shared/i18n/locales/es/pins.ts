import type * as en from '../en/pins';

export const pins: typeof en.pins = {
  pins: {
    doubtfulCount_one: '{{count, number}} ubicación dudosa',
    doubtfulCount_other: '{{count, number}} ubicaciones dudosas',
    correctAndPlanAgain: 'Corrige las ubicaciones y vuelve a planificar',
    searchInMaps: 'Buscar en Mapas',
    saveAndNext: 'Guardar y seguir',
    sharedPin: 'Este pin es para {{count, number}} envíos en esta dirección',
    location: 'Ubicación',
    learnedFrom: 'Aprendida de la visita de {{driverName}} del {{date}}.',
    source: {
      exact:
        'Viene de las coordenadas del cliente o de los datos de direcciones.',
      street: 'Ubicada en su calle a partir de direcciones cercanas.',
      manual: 'Corregida por la oficina.',
      area: 'Es solo el centro del código postal.',
      approximate: 'Es solo una estimación según la calle o la ciudad.',
      none: 'No se encontró la dirección.',
    },
    noAddressPoints: {
      title: 'No hay datos de direcciones de tu área',
      message:
        'Pide a quien administra tu servidor de Tramo que cargue las direcciones gratuitas de OpenAddresses. Mientras tanto, Tramo aprende cada dirección con su primera entrega, o cuando corriges su ubicación.',
    },
    guess: {
      distance: 'El pin es solo estimado y está a {{distance}}',
      advice: 'Guíate por la dirección, no por el pin.',
      confirm: 'Sí, estoy en la dirección',
      proofDistance: 'A {{distance}} de un pin que era solo estimado',
    },
  },
};
