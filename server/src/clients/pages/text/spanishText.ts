import {CLIENT_STATUS_LABELS, SHIPMENT_VOCABULARY} from '@tramo/domain';
import type {ENGLISH_TEXT} from './englishText.ts';

export const SPANISH_TEXT: typeof ENGLISH_TEXT = {
  ...SHIPMENT_VOCABULARY.es,
  status: {...CLIENT_STATUS_LABELS.es, rescheduled: 'Reprogramado'},
  otherLanguage: 'English',
  today: 'Hoy',
  yesterday: 'Ayer',
  history: 'Historial',
  show: 'Ver',
  showEarlier: 'Ver anteriores',
  errorTitle: 'Algo salió mal',
  backToPortal: 'Volver al portal',
  formatBetween: (start, end) => `entre ${start} y ${end}`,
  formatAfter: time => `desde ${time}`,
  formatBefore: time => `hasta ${time}`,
  formatBoxes: count => `${count} ${count === 1 ? 'caja' : 'cajas'}`,
  tracking: {
    sender: {delivery: 'Envío de', pickup: 'Recogida para'},
    arrivesToday: {delivery: 'Llega hoy', pickup: 'Recogemos hoy'},
    formatStopsAhead: (driver, count) =>
      count === 0
        ? `La tuya es la próxima parada de ${driver}`
        : `${driver} tiene ${count} ${count === 1 ? 'parada' : 'paradas'} antes de la tuya`,
    formatSchedule: date => `Programado para el ${date}`,
    formatAmountDue: amount => `Ten listos ${amount}`,
    amountHint: 'Se pagan cuando llegue el chofer.',
    formatDestination: (boxes, postalCode) => `${boxes} para ${postalCode}`,
    formatDeliveredPart: (count, total) =>
      `${count} de ${total} cajas entregadas`,
    formatCall: company => `Llamar a ${company}`,
    formatUpdate: time => `Actualizado: ${time}`,
    followRemainder: 'Rastrear las demás cajas',
    leftAtDoor: 'Dejado en la puerta',
    photo: 'Dónde se dejó el paquete',
    hints: {
      delayed:
        'No pudimos llegar como estaba previsto. Programaremos otra visita.',
      attempt_failed:
        'No pudimos completar la visita. Lo intentaremos de nuevo.',
      on_hold:
        'Comunícate con nosotros o con la tienda para coordinar qué sigue.',
      returning: 'Consulta tu pedido con la tienda.',
      returned_to_sender: 'Consulta tu pedido con la tienda.',
      lost: 'Lo sentimos. Consulta tu pedido con la tienda.',
      canceled: 'Consulta tu pedido con la tienda.',
    },
    unknownLinkTitle: 'Este enlace no está activo',
    unknownLinkMessage:
      'Está incompleto, venció o fue reemplazado. Pide uno nuevo a la tienda o a la empresa de reparto.',
  },
  tabs: {
    shipments: 'Envíos',
    proofs: 'Pruebas',
    uploads: 'Subir archivo',
    manifests: 'Recepción',
    invoices: 'Prefacturas',
    account: 'Cuenta',
  },
  account: {
    portal: 'Portal de clientes',
    signIn: 'Iniciar sesión',
    signOut: 'Cerrar sesión',
    email: 'Correo electrónico',
    password: 'Contraseña',
    forgotPassword:
      '¿Olvidaste tu contraseña? Pide una nueva a tu empresa de reparto.',
    changePassword: 'Cambiar contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    repeatedPassword: 'Repite la contraseña nueva',
    passwordMismatch: 'Las dos contraseñas nuevas son distintas.',
    passwordChanged: 'Contraseña cambiada',
  },
  shipments: {
    searchLabel: 'Código, nombre, teléfono o dirección',
    search: 'Buscar',
    dateFrom: 'Desde',
    dateTo: 'Hasta',
    all: 'Todos',
    export: 'Exportar a Excel',
    empty: 'Ningún envío coincide. Prueba con otras fechas u otra búsqueda.',
    tooManyToCount: 'Son demasiados envíos para contarlos. Elige menos días.',
    details: 'Detalles',
    collectedAmount: 'Monto cobrado',
    downloadPdf: 'Descargar PDF',
    trackingPage: 'Abrir la página del destinatario',
    formatRemainder: code => `Cajas sin entregar: ${code}`,
    formatOriginal: code => `Pedido original: ${code}`,
  },
  proofs: {
    subtitle:
      'Las entregas, recogidas e intentos fallidos de un día, cada uno en su PDF.',
    date: 'Día',
    formatDownload: count => `Descargar todas (${count})`,
    formatFirstRows: count => `Las primeras ${count}`,
    handover: 'En el almacén',
    empty: 'No hay pruebas de este día. Elige otro.',
  },
  invoices: {
    total: 'Total',
    formatPayment: date => `Pagada el ${date}`,
    collected: 'Cobrado contra entrega',
    empty:
      'Tus prefacturas aparecerán aquí cuando tu empresa de reparto las cierre.',
  },
  manifests: {
    lastDate: 'Dos semanas hasta el',
    enteredByHand: 'Pedidos sin archivo',
    report: 'Reporte de recepción',
    formatProgress: (count, total) => `Cajas recibidas: ${count} de ${total}`,
    complete: 'Completo',
    formatShortage: count => `${count} sin recibir`,
    expected: 'Cajas esperadas',
    received: 'Recibidas',
    missing: 'Sin recibir',
    extra: 'Llegaron ese día sin manifiesto',
    allReceived: 'Llegaron todas las cajas',
    formatBox: (number, total) => `Caja ${number} de ${total}`,
    empty: 'No hay manifiestos en estas dos semanas.',
  },
  uploads: {
    subtitle:
      'Tu empresa de reparto revisa el archivo antes de guardar los envíos. Cada fila necesita una dirección.',
    file: 'Archivo Excel, CSV o JSON',
    serviceDate: 'Fecha si falta',
    defaultType: 'Tipo si falta',
    sheet: 'Hoja',
    send: 'Enviar archivo',
    template: 'Descargar plantilla',
    listTitle: 'Tus archivos',
    state: {
      review: 'En revisión',
      saved: 'Guardado',
      discarded: 'No se guardó',
    },
    stateHint: {
      review:
        'Tu empresa de reparto ya tiene el archivo. Vuelve aquí para ver qué se guardó.',
      saved: 'Tu empresa de reparto ya revisó el archivo.',
      discarded:
        'Tu empresa de reparto descartó el archivo o no lo revisó en una semana.',
    },
    partlySaved: 'Guardado en parte',
    rowCount: 'Filas',
    savedCount: 'Guardadas',
    unsavedCount: 'Sin guardar',
    undoneCount: 'Eliminadas después',
    unsavedRows: 'Filas que no se guardaron',
    formatRow: number => `Fila ${number}`,
    otherFields: {
      lat: 'Latitud',
      lng: 'Longitud',
      barcodes: 'Códigos de cajas',
      instruction: 'Instrucción',
      zone: 'Zona',
    },
    missingValue: 'falta el dato',
    invalidValue: 'dato no válido',
    reasons: {
      duplicate_in_file: 'Una fila anterior tiene el mismo código',
      already_imported: 'Ya habías mandado este envío',
      shipment_differs: 'Ya habías mandado este código con otros datos',
      code_in_use: 'Este código no está disponible',
      misaligned_row: 'La fila tiene más celdas que el encabezado',
      canceled: 'El pedido está cancelado',
      refunded: 'El pedido fue reembolsado',
      foreign: 'Va a otro país',
      dropped: 'Tu empresa de reparto la excluyó',
    },
  },
  errors: {
    internal_error:
      'Algo falló de nuestro lado. Inténtalo de nuevo en un momento.',
    not_found: 'Esta página no existe.',
    invalid_request:
      'Falta un dato o no es válido. Revísalo e inténtalo de nuevo.',
    forbidden:
      'Este formulario no viene del portal. Abre el portal e inténtalo de nuevo.',
    too_many_requests:
      'Hay demasiadas solicitudes. Espera un minuto e inténtalo de nuevo.',
    invalid_credentials: 'El correo o la contraseña son incorrectos.',
    incorrect_password: 'Esta no es tu contraseña actual.',
    account_disabled:
      'Esta cuenta está desactivada. Comunícate con tu empresa de reparto.',
    app_account:
      'Este portal es para clientes. Tu cuenta inicia sesión en la app de Tramo.',
    too_many_attempts:
      'Demasiados intentos fallidos. Inténtalo más tarde o pide una contraseña nueva a tu empresa de reparto.',
    export_too_large:
      'Una exportación admite hasta {limit} envíos. Elige menos días.',
    too_many_open_imports:
      'Hay demasiados archivos en espera de revisión. Comunícate con tu empresa de reparto.',
    file_too_large:
      'El archivo pesa más de {limit} MB. Divídelo y envía cada parte.',
    too_many_rows:
      'El archivo tiene más de {limit} filas. Divídelo y envía cada parte.',
    too_many_columns:
      'El archivo tiene más de {limit} columnas. Quita las que no necesitas.',
    too_many_boxes_in_file:
      'El archivo tiene más de {limit} cajas. Revisa la columna de cajas o divide el archivo.',
    workbook_too_large:
      'El libro tiene más de {limit} MB de datos. Envía solo la hoja de envíos.',
    too_much_text:
      'El archivo tiene más de {limit} MB de texto. Divídelo y envía cada parte.',
    file_empty: 'El archivo no tiene filas.',
    file_corrupt: 'El archivo está dañado o incompleto. Expórtalo de nuevo.',
    file_password_protected:
      'El archivo tiene contraseña. Envía una copia sin contraseña.',
    file_unsupported:
      'No es un archivo Excel, CSV ni JSON. Guárdalo como .xlsx.',
    file_invalid_json: 'El archivo no es un JSON válido. Expórtalo de nuevo.',
    file_unclosed_quote:
      'Una celda empieza con comillas y no termina con ellas.',
    file_several_sheets:
      'El archivo tiene varias hojas con datos. Elige de nuevo el archivo y una de sus hojas.',
  },
};
