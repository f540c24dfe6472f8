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
  },
};
