import type * as en from '../en/accounts';

export const accounts: typeof en.accounts = {
  role: {
    admin: 'Administrador',
    manager: 'Gerente',
    dispatcher: 'Despachador',
    driver: 'Chofer',
    client: 'Cliente',
  },
  party: {
    client: 'Cliente',
    driver: 'Chofer',
    chooseClient: 'Elige un cliente',
    noClients: 'Aún no hay clientes. Un administrador los añade en Ajustes.',
    noDrivers: 'Aún no hay choferes. Un administrador los añade en Ajustes.',
  },
  signIn: {
    tagline: 'Del almacén a la puerta',
    title: 'Iniciar sesión',
    subtitle: 'Usa la cuenta de tu empresa.',
    email: 'Correo electrónico',
    password: 'Contraseña',
    forgotPassword: '¿Olvidaste tu contraseña? Habla con tu administrador.',
    portalWithoutAddress:
      'Esta cuenta es del portal de clientes, que se abre en un navegador. Pide su dirección, que termina en /portal, a tu empresa de reparto.',
    switchLanguage: 'Switch to English',
    queuedProofs_one: '{{count, number}} prueba espera en este teléfono',
    queuedProofs_other: '{{count, number}} pruebas esperan en este teléfono',
    queuedProofsMessage:
      'Cada prueba se sube cuando inicia sesión el chofer que la guardó.',
  },
  password: {
    show: 'Mostrar contraseña',
    hide: 'Ocultar contraseña',
    change: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    repeat: 'Repite la contraseña nueva',
    mismatch: 'Las dos contraseñas no coinciden.',
    changeEffect:
      'Tu sesión sigue abierta en este teléfono. Los demás te pedirán la contraseña nueva.',
    changed: 'Contraseña cambiada',
    reset: 'Restablecer contraseña',
    resetEffect:
      '{{name}} tendrá que iniciar sesión de nuevo, con la contraseña que pongas aquí.',
  },
  setup: {
    title: 'Configura tu empresa',
    done: 'Listo',
    regionMessage: 'Estos valores vienen de tu país. Toca uno para cambiarlo.',
    confirmRegion: 'Son correctos',
    steps: {
      depot: 'Confirma el almacén',
      region: 'Confirma unidades y moneda',
      client: 'Añade un cliente',
      zone: 'Añade una zona',
      driver: 'Añade un chofer',
      import: 'Importa tu primer archivo',
    },
    hints: {
      depot: 'Revisa su pin en el mapa y guarda.',
      region: 'Vienen de tu país.',
      client: 'Un negocio cuyos envíos llevas.',
      zone: 'Agrupa los envíos en rutas.',
      driver: 'Entra a esta app para entregar.',
      import: 'El Excel, CSV o JSON de tu cliente.',
    },
  },
  settings: {
    preferences: 'En este teléfono',
    language: 'Idioma',
    languages: {
      en: 'English',
      es: 'Español',
    },
    theme: 'Tema',
    themes: {
      system: 'Igual que el teléfono',
      light: 'Claro',
      dark: 'Oscuro',
    },
    mapApp: 'App de mapas',
    mapApps: {system: 'La del teléfono', google: 'Google Maps', waze: 'Waze'},
    operation: 'Operación',
    version: 'Tramo {{version}}',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage:
      'Necesitarás tu contraseña y conexión para volver a entrar.',
    proofsStay_one: 'Se queda aquí y se sube cuando vuelvas a entrar.',
    proofsStay_other: 'Se quedan aquí y se suben cuando vuelvas a entrar.',
  },
  errors: {
    invalid_credentials: 'El correo o la contraseña no son correctos.',
    account_disabled: 'Cuenta desactivada',
    portal_account:
      'Esta cuenta es del portal de clientes. Inicia sesión con un navegador en {{portalUrl}}',
    app_account:
      'Esta cuenta inicia sesión en la app, no en el portal de clientes.',
    email_in_use: 'Otro usuario ya tiene este correo.',
    name_in_use: '“{{name}}” ya existe. Usa otro nombre.',
    client_inactive:
      '{{name}} está inactivo y no admite envíos nuevos. Un administrador puede activarlo en Ajustes.',
    last_admin: 'La empresa necesita al menos un administrador activo.',
    invalid_postal_code: 'El código postal tiene 5 dígitos, o 5 + 4.',
    invalid_zone_code:
      'Ningún código postal coincide con “{{entry}}”. Escribe un código, un rango de menor a mayor (06000-06090) o un inicio (060*).',
    last_failure_reason: 'Los choferes necesitan al menos un motivo activo.',
    incorrect_password: 'Esta no es tu contraseña actual.',
    too_many_attempts:
      'Demasiados intentos fallidos. Espera {{windowMinutes}} minutos o pide una contraseña nueva a tu administrador.',
  },
};
