import type * as en from '../en/imports';
import {shipments} from './shipments';

export const imports: typeof en.imports = {
  import: {
    title: 'Importar envíos',
    chooseFile: 'Elegir archivo',
    chooseSheet: 'Elige una hoja',
    explanation:
      'Excel, CSV o JSON, tal como lo manda el cliente. Cada fila necesita una dirección.',
    uploading: 'Subiendo: {{percent}}%',
    reading: 'Leyendo filas y ubicando direcciones',
    shareTemplate: 'Compartir plantilla',
    templateFileName: 'plantilla-envios.xlsx',
    recent: 'Importaciones recientes',
    emptyTitle: 'Aún no hay importaciones',
    emptyMessage:
      'Elige un cliente y un archivo. Revisas las filas antes de guardar.',
  },
  importField: {
    ...shipments.shipmentField,
    type: 'Tipo',
    lat: 'Latitud',
    lng: 'Longitud',
    barcodes: 'Códigos de cajas',
    instruction: 'Instrucción',
    zone: 'Zona',
    lastName: 'Apellidos',
    houseNumber: 'Número de casa',
    addressDetail: 'Dirección, línea 2',
    urbanization: 'Urbanización',
    city: 'Ciudad',
    state: 'Estado o provincia',
    weightUnit: 'Unidad de peso',
    weightOunces: 'Onzas adicionales',
    phonePrefix: 'Código de área',
    window: 'Horario',
    pickupFlag: 'Recogida (sí o no)',
    orderNumber: 'Número de pedido',
    alternateName: 'Otro nombre',
    alternatePhone: 'Otro teléfono',
    country: 'País',
    status: 'Estado del pedido',
    canceledFlag: 'Cancelación',
    item: 'Artículo del pedido',
  },
  importColumns: {
    title: 'Columnas',
    unnamed: 'Columna {{number}}',
    ignored: 'Sin usar',
    missing: 'Elige la columna de: {{fields}}',
    tapToChange: 'Toca una columna para cambiarla',
    remembered:
      'Lo que elijas también se aplica a los próximos archivos de {{clientName}}.',
    omittedLines: 'Títulos y totales omitidos',
    apply: 'Usar estas columnas',
  },
  importExclusions: {
    title: 'Pedidos excluidos',
    count_one: '{{count, number}} pedido excluido',
    count_other: '{{count, number}} pedidos excluidos',
    countLabel_one: 'excluida',
    countLabel_other: 'excluidas',
    reason: {
      canceled: 'Cancelado',
      refunded: 'Reembolsado',
      foreign: 'Va a otro país',
      dropped: 'Excluido a mano',
    },
    reasonCount: {
      canceled_one: '{{count, number}} cancelado',
      canceled_other: '{{count, number}} cancelados',
      refunded_one: '{{count, number}} reembolsado',
      refunded_other: '{{count, number}} reembolsados',
      foreign_one: '{{count, number}} a otro país',
      foreign_other: '{{count, number}} a otros países',
      dropped_one: '{{count, number}} excluido a mano',
      dropped_other: '{{count, number}} excluidos a mano',
    },
    include: 'Incluir',
    included: 'Pedido incluido',
    emptyTitle: 'No hay pedidos excluidos',
    emptyMessage: 'Regresa para revisar el archivo y guardarlo.',
  },
  importRow: {
    title: 'Fila {{row}}',
    apply: 'Aplicar corrección',
    stillInvalid: 'La fila todavía tiene un error.',
    misalignedTitle: 'Revisa cada dato',
    misalignedMessage:
      'Un separador de más pudo correr los datos a otros campos.',
    blankChoice: {
      type: 'Igual que el archivo',
      serviceDate: 'Igual que el archivo',
      zone: 'Según la dirección',
      instruction: 'La del cliente',
    },
  },
  importValidation: {
    title: 'Revisar importación',
    valid_one: 'válida',
    valid_other: 'válidas',
    invalid_one: 'con error',
    invalid_other: 'con error',
    rows_one: '{{count, number}} fila',
    rows_other: '{{count, number}} filas',
    validRows_one: '{{count, number}} fila válida',
    validRows_other: '{{count, number}} filas válidas',
    resentRows:
      '{{clientName}} ya había mandado {{count, number}} de estos envíos',
    fixRows: 'Corrige estas filas',
    nothingSaved: 'Aún sin guardar',
    firstErrors: '{{listed, number}} de {{total, number}} errores',
    editRow: 'Editar fila {{row}}',
    needsMapping: 'No se reconoció la columna de dirección',
    chooseColumns: 'Elegir columnas',
    defaultDate: 'Fecha si falta',
    pastDate: 'Esta fecha ya pasó',
    pastDateMessage: 'Los envíos que la conserven no contarán como a tiempo.',
    defaultType: 'Tipo si falta',
    located_one: '{{count, number}} de {{total, number}} ubicada con precisión',
    located_other:
      '{{count, number}} de {{total, number}} ubicadas con precisión',
    approximateCount_one: '{{count, number}} aproximada',
    approximateCount_other: '{{count, number}} aproximadas',
    notLocated: '{{count, number}} sin ubicación',
    usedColumns_one: '{{count, number}} columna en uso',
    usedColumns_other: '{{count, number}} columnas en uso',
    ignoredColumns: 'Sin usar: {{headers}}',
    skipInvalid: 'Omitir filas con errores',
    saveValid: 'Guardar filas válidas',
    saved_one: '{{count, number}} envío guardado',
    saved_other: '{{count, number}} envíos guardados',
    skippedRows: 'Filas omitidas',
    discard: 'Descartar importación',
    discardMessage: 'No se guardará ningún envío de este archivo.',
    discarded: 'Esta importación se descartó',
    missingValue: {
      trackingCode: 'Falta el código de rastreo.',
      addressText: 'Falta la dirección.',
    },
    rowErrors: {
      duplicate_in_file: 'La fila {{firstRow}} tiene el mismo código.',
      already_imported: 'Este cliente ya había mandado este envío.',
      shipment_differs:
        'Este cliente ya había mandado este código con otros datos.',
      code_in_use: 'Un envío de {{clientName}} ya usa este código.',
      damaged_number:
        'La hoja de cálculo lo convirtió en número y pudo perder dígitos. Escríbelo, o pide al cliente que exporte la columna como Texto.',
      ambiguous_number:
        '¿Miles o decimales? Quita el separador (1234) o añade un cero (1.2340).',
      ambiguous_date:
        '¿Va primero el día o el mes? Elige la fecha, o responde para todas las filas en Revisar columnas.',
      invalid_date: 'No es una fecha válida. Elígela en el calendario.',
      invalid_time: 'Escribe una hora como 14:00 o 2 p. m.',
      reversed_window: 'El horario termina antes de empezar.',
      invalid_amount: 'Escribe un monto como 1250.50, sin separador de miles.',
      spreadsheet_error:
        'La fórmula de esta celda no tiene resultado. Escribe el valor.',
      misaligned_row: 'Esta fila tiene más celdas que el encabezado.',
      invalid_characters:
        'Usa un solo código, sin acentos ni símbolos especiales.',
      invalid_postal_code: 'El código postal tiene 5 dígitos, o 5 + 4.',
      invalid_type: 'Debe ser entrega o recogida.',
      barcode_count:
        'Cada caja necesita su propio código. Sepáralos con comas.',
      far_from_depot:
        'Queda a más de {{limit, number}} km del almacén. La latitud y la longitud pueden estar invertidas.',
      unknown_name: 'Tu empresa no tiene ninguna con este nombre.',
    },
  },
  errors: {
    import_not_in_review: 'Esta importación ya se guardó o se descartó.',
    import_changed:
      'Otra persona acaba de cambiar esta importación. Inténtalo de nuevo.',
    import_has_errors: 'Todavía hay filas con errores.',
    too_many_rows:
      'El archivo tiene más de {{limit, number}} filas. Divídelo e importa cada parte.',
    too_many_columns:
      'El archivo tiene más de {{limit, number}} columnas. Quita las que no necesitas.',
    too_many_boxes_in_file:
      'El archivo tiene más de {{limit, number}} cajas. Revisa la columna de cajas o divide el archivo.',
    workbook_too_large:
      'El libro tiene más de {{limit, number}} MB de datos. Guarda solo la hoja de envíos.',
    file_empty: 'El archivo no tiene filas.',
    file_corrupt:
      'El archivo está dañado o incompleto. Pide al cliente que lo mande de nuevo.',
    file_password_protected:
      'El archivo tiene contraseña. Pide al cliente una copia sin contraseña.',
    file_unsupported:
      'No es un archivo Excel, CSV ni JSON. Pide al cliente que lo guarde como .xlsx.',
    file_invalid_json:
      'El archivo no es un JSON válido. Pide al cliente que lo exporte de nuevo.',
    file_unclosed_quote:
      'En la línea {{line}}, una celda empieza con comillas y no termina con ellas.',
    file_several_sheets:
      'El archivo tiene varias hojas con datos. Impórtalas una por una.',
  },
};
