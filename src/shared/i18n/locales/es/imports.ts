import type * as en from '../en/imports';

export const imports: typeof en.imports = {
  import: {
    title: 'Importar envíos',
    chooseClient: 'Elige un cliente',
    chooseFile: 'Elegir archivo',
    explanationTitle: 'Primero lo revisas',
    explanation:
      'Cada fila necesita un número de rastreo y una dirección. Nada se guarda hasta que veas el resultado.',
  },
  importReview: {
    title: 'Revisar importación',
    valid_one: 'válida',
    valid_other: 'válidas',
    invalid_one: 'con error',
    invalid_other: 'con error',
    rows_one: '{{count}} fila',
    rows_other: '{{count}} filas',
    invalidRows: 'Filas con errores',
    validRows: 'Filas válidas',
    nothingSaved: 'Aún no se ha guardado',
    row: 'Fila {{row}}',
    skipInvalid: 'Omitir filas con errores',
    saveValid: 'Guardar filas válidas',
    saved_one: '{{count}} envío guardado',
    saved_other: '{{count}} envíos guardados',
    discard: 'Descartar importación',
    discardMessage: 'No se guardará ningún envío de este archivo.',
    rowErrors: {
      duplicate_in_file:
        'La fila {{firstRow}} tiene el mismo número de rastreo.',
      already_imported: 'Ya hay un envío con este número de rastreo.',
    },
  },
  errors: {
    import_not_in_review: 'Esta importación ya se guardó o se descartó.',
    too_many_rows:
      'El archivo tiene más de {{limit}} filas. Divídelo e importa cada parte.',
    file_empty: 'El archivo no tiene filas.',
    file_unclosed_quote: 'La fila {{row}} abre unas comillas y no las cierra.',
    import_has_errors: 'Todavía hay filas con errores.',
  },
};
