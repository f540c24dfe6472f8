import type * as en from '../en/accounts';

export const accounts: typeof en.accounts = {
  role: {
    admin: 'Administrador',
    manager: 'Gerente',
    dispatcher: 'Despachador',
    driver: 'Chofer',
  },
  party: {
    client: 'Cliente',
    driver: 'Chofer',
    noClients: 'Aún no hay clientes. Un administrador los añade en Ajustes.',
    noDrivers: 'Aún no hay choferes. Un administrador los añade en Ajustes.',
  },
  signIn: {
    tagline: 'Del almacén a la puerta',
    title: 'Iniciar sesión',
    subtitle: 'Usa la cuenta de tu empresa.',
    email: 'Correo electrónico',
    password: 'Contraseña',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    forgotPassword: '¿Olvidaste tu contraseña? Habla con tu administrador.',
    switchLanguage: 'Switch to English',
  },
  setup: {
    title: 'Configura tu empresa',
    done: 'Listo',
    steps: {
      depot: 'Confirma el almacén',
      client: 'Añade un cliente',
      zone: 'Añade una zona',
      driver: 'Añade un chofer',
      import: 'Importa tu primer archivo',
    },
    hints: {
      depot: 'Revisa su punto en el mapa y guarda.',
      client: 'Un negocio cuyos paquetes llevas.',
      zone: 'Agrupa los paquetes en rutas.',
      driver: 'Entra a esta app para entregar.',
      import: 'Excel, CSV o JSON, tal como lo envía tu cliente.',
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
    signOut: 'Cerrar sesión',
  },
  errors: {
    invalid_credentials: 'El correo o la contraseña no son correctos.',
    account_disabled: 'Cuenta desactivada',
    email_in_use: 'Otro usuario ya tiene este correo.',
    name_in_use: '“{{name}}” ya existe. Usa otro nombre.',
    last_admin: 'La empresa necesita al menos un administrador activo.',
    last_failure_reason: 'Los choferes necesitan al menos un motivo activo.',
    incorrect_password: 'Esta no es tu contraseña actual.',
    too_many_attempts:
      'Demasiados intentos fallidos. Espera {{windowMinutes}} minutos o pide una contraseña nueva a tu administrador.',
  },
};
