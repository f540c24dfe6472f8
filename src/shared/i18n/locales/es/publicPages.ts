import type * as en from '../en/publicPages';

export const publicPages: typeof en.publicPages = {
  publicPages: {
    section: 'Para clientes y destinatarios',
    title: 'Enlaces de rastreo y portal',
    explanation:
      'Cada envío tiene una página para su destinatario, cuyo enlace va en Compartir estado y en el mensaje del chofer. El personal de un cliente entra al portal: añádelo en Choferes y usuarios, con el rol Cliente.',
    shareAddress: 'Compartir dirección del portal',
    offTitle: 'No hay enlaces de rastreo',
    offMessage:
      'El servidor no conoce su dirección pública. Pide a quien administra tu servidor de Tramo que la configure.',
    phoneHint: 'Los destinatarios pueden llamar desde su página de rastreo.',
  },
  trackingLink: {
    replace: 'Reemplazar enlace de rastreo',
    replaceMessage:
      'El enlace actual dejará de funcionar para todos los que lo tienen. Manda el nuevo con Compartir estado.',
    confirm: 'Reemplazar enlace',
    replaced: 'Enlace reemplazado',
    invitation: 'Síguela aquí: {{url}}',
  },
  clientUploads: {
    title: 'Enviados por clientes',
    count_one: '{{count, number}} archivo',
    count_other: '{{count, number}} archivos',
  },
};
