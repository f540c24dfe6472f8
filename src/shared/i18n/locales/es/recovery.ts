import type * as en from '../en/recovery';

export const recovery: typeof en.recovery = {
  recovery: {
    title: 'Esta pantalla dejó de funcionar',
    message:
      'Todo lo que guardaste está a salvo, incluidas las pruebas que faltan por subir.',
    restart: 'Volver a abrir Tramo',
    support:
      'Si vuelve a pasar, cuéntale a tu administrador qué estabas haciendo. Versión {{version}}.',
  },
};
