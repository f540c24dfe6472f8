export const accounts = {
  role: {
    admin: 'Administrator',
    manager: 'Manager',
    dispatcher: 'Dispatcher',
    driver: 'Driver',
  },
  party: {
    client: 'Client',
    driver: 'Driver',
    noClients:
      'There are no clients yet. An administrator adds them in Settings.',
    noDrivers:
      'There are no drivers yet. An administrator adds them in Settings.',
  },
  signIn: {
    tagline: 'From the warehouse to the door',
    title: 'Sign in',
    subtitle: 'Use your company account.',
    email: 'Email',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    forgotPassword: 'Forgot your password? Ask your administrator.',
    switchLanguage: 'Cambiar a español',
  },
  settings: {
    preferences: 'On this phone',
    language: 'Language',
    languages: {
      en: 'English',
      es: 'Español',
    },
    theme: 'Theme',
    themes: {
      system: 'Same as the phone',
      light: 'Light',
      dark: 'Dark',
    },
    signOut: 'Sign out',
  },
  errors: {
    invalid_credentials: 'The email or the password is incorrect.',
    account_disabled: 'Account disabled',
    email_in_use: 'Another user already has this email.',
  },
};
