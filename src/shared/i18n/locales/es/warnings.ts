import type * as en from '../en/warnings';

export const warnings: typeof en.warnings = {
  staleData: {
    title: 'Esto puede estar desactualizado',
    message: 'El servidor no responde.',
    updatedAt: 'Última actualización: {{time}}',
  },
  settingEffects: {
    title: '¿Guardar este cambio?',
    message: 'Quedará en el historial de cada envío afectado.',
    zone_changed_one: '{{count, number}} envío en espera cambia de zona',
    zone_changed_other: '{{count, number}} envíos en espera cambian de zona',
    zone_removed_one: '{{count, number}} envío en espera se queda sin zona',
    zone_removed_other: '{{count, number}} envíos en espera se quedan sin zona',
    attempt_limit_lowered_one:
      '{{count, number}} envío se queda sin intentos y pasa a Revisión',
    attempt_limit_lowered_other:
      '{{count, number}} envíos se quedan sin intentos y pasan a Revisión',
    attempt_limit_raised_one:
      '{{count, number}} envío sin intentos recibe otro',
    attempt_limit_raised_other:
      '{{count, number}} envíos sin intentos reciben otro',
    today_moved_forward_one:
      'Hoy pasa a ser {{date}}, y le toca salir a {{count, number}} envío más',
    today_moved_forward_other:
      'Hoy pasa a ser {{date}}, y les toca salir a {{count, number}} envíos más',
    today_moved_back_one:
      'Hoy pasa a ser {{date}}, y {{count, number}} envío deja de ser para hoy',
    today_moved_back_other:
      'Hoy pasa a ser {{date}}, y {{count, number}} envíos dejan de ser para hoy',
  },
  ownAccount: {
    title: 'Esta es tu propia cuenta',
    deactivation:
      'Se cerrará tu sesión y solo otro administrador podrá devolverte el acceso.',
    roleChange:
      'Solo otro administrador podrá devolverte el rol de administrador.',
  },
  otherUploads: {
    title_one:
      '{{count, number}} prueba de otro usuario espera en este teléfono',
    title_other:
      '{{count, number}} pruebas de otros usuarios esperan en este teléfono',
  },
};
