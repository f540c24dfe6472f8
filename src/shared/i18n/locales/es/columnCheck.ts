import type * as en from '../en/columnCheck';

export const columnCheck: typeof en.columnCheck = {
  columnCheck: {
    title: 'Revisar columnas',
    firstFile: 'Primer archivo con estas columnas',
    tapToChange: 'Toca un dato para cambiarlo',
    explanation: 'Revisa un envío. Tramo lo recordará.',
    chooseAddress: 'Toca Dirección y elige su columna.',
    sample: 'Envío {{number, number}} de {{total, number}}',
    next: 'Siguiente',
    fromColumn: 'de “{{header}}”',
    fromColumns: 'de {{columnCount, number}} columnas',
    fromWindow: 'del horario',
    generated: 'creado por Tramo',
    withoutColumn: 'sin columna',
    blank: 'En blanco',
    chooseColumn: '¿En qué columna viene?',
    noColumn: 'Ninguna columna',
    questions: {
      weightUnit: '¿En qué unidad viene “{{header}}”?',
      volumeUnit: '¿En qué unidad viene “{{header}}”?',
      dateOrder: '¿Cómo vienen las fechas de “{{header}}”?',
      typeWord: '¿Qué significa “{{word}}”?',
    },
    subjects: {
      weightUnit: 'Peso',
      volumeUnit: 'Volumen',
      dateOrder: 'Fecha de servicio',
    },
    choices: {
      lb: 'lb',
      kg: 'kg',
      oz: 'oz',
      g: 'g',
      ft3: 'ft³',
      m3: 'm³',
      l: 'litros',
      in3: 'in³',
      cm3: 'cm³',
      dmy: 'Día primero',
      mdy: 'Mes primero',
    },
    openQuestions_one: 'Falta responder {{count, number}} pregunta',
    openQuestions_other: 'Falta responder {{count, number}} preguntas',
    itemLines_one:
      '{{lineCount, number}} líneas forman {{count, number}} pedido',
    itemLines_other:
      '{{lineCount, number}} líneas forman {{count, number}} pedidos',
    headerRow: 'Encabezados en la fila {{row}}',
    noHeader: 'El archivo no tiene encabezados',
    chooseHeader: '¿Qué fila tiene los encabezados?',
    confirm: 'Está correcto',
  },
  generatedCodes: {
    title: 'El archivo no trae códigos de rastreo',
    message: 'Tramo crea uno para cada envío.',
    sameFile: 'Este archivo ya se importó',
    sameFileMessage:
      'Importado el {{date}} · Guardarlo otra vez duplica sus envíos.',
  },
};
