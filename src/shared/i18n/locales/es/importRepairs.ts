import type * as en from '../en/importRepairs';

export const importRepairs: typeof en.importRepairs = {
  rowConflict: {
    shipmentValue: 'Guardado: {{value}}',
    rowValue: 'Este archivo: {{value}}',
    update: 'Actualizar el envío',
    cannotUpdate: 'El envío ya avanzó y este archivo no puede actualizarlo.',
    saveAsNew: 'Guardar como nuevo',
    skip: 'Omitir',
    updatesShipment: 'Actualiza un envío guardado',
    chooseAgain: 'Elegir de nuevo',
  },
  rowDrop: {drop: 'Excluir fila {{row}}'},
  codePrefix: {
    label: 'Prefijo de códigos',
    hint: 'Para un cliente cuyos números de pedido repiten los de otro. Sus etiquetas se escanean igual.',
    offerTitle: 'Otro cliente usa los mismos códigos',
    offerMessage:
      'Un prefijo distingue los pedidos de {{clientName}}. Si este archivo se guardó por error a nombre de {{ownerName}}, mejor mueve esa importación.',
    add: 'Añadir un prefijo',
    sheetTitle: 'Prefijo para {{clientName}}',
    sheetMessage:
      'Se aplica a este archivo y a los próximos envíos del cliente. Sus etiquetas se escanean igual.',
    example: '{{code}} pasa a ser {{prefixedCode}}',
    confirm: 'Usar este prefijo',
  },
  scanChoice: {
    whichClient: '¿De qué cliente es esta caja?',
    whichShipment: '¿Para quién es esta caja?',
  },
  savedImport: {
    undo: 'Deshacer importación',
    undoMessage_one:
      'Se elimina {{count, number}} envío y su código queda libre.',
    undoMessage_other:
      'Se eliminan {{count, number}} envíos y sus códigos quedan libres.',
    undoKept_one:
      '{{count, number}} ya se escaneó o se asignó a una ruta, y se conserva.',
    undoKept_other:
      '{{count, number}} ya se escanearon o se asignaron a una ruta, y se conservan.',
    nothingToUndo:
      'Todos los envíos ya se escanearon o se asignaron a una ruta; no se elimina ninguno.',
    undone: 'Deshecha',
    undoneCount_one: 'Importación deshecha: {{count, number}} envío eliminado',
    undoneCount_other:
      'Importación deshecha: {{count, number}} envíos eliminados',
    move: 'Mover a otro cliente',
    moveMessage_one:
      'Se mueve {{count, number}} envío y se le factura al cliente que elijas.',
    moveMessage_other:
      'Se mueven {{count, number}} envíos y se le facturan al cliente que elijas.',
    moveKept_one: '{{count, number}} ya está liquidado y no se mueve.',
    moveKept_other: '{{count, number}} ya están liquidados y no se mueven.',
    nothingToMove: 'Todos los envíos ya están liquidados; no se mueve ninguno.',
    confirmMove: 'Mover envíos',
    moved_one: '{{count, number}} envío movido a {{clientName}}',
    moved_other: '{{count, number}} envíos movidos a {{clientName}}',
  },
  errors: {
    ambiguous_code: 'Varios envíos abiertos tienen el código {{code}}.',
    code_prefix_in_use: '{{name}} ya tiene este prefijo.',
    import_not_saved: 'Esta importación no se guardó.',
  },
};
