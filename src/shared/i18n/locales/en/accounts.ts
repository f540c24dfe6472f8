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
  setup: {
    title: 'Set up your company',
    done: 'Done',
    steps: {
      depot: 'Confirm the depot',
      client: 'Add a client',
      zone: 'Add a zone',
      driver: 'Add a driver',
      import: 'Import your first file',
    },
    hints: {
      depot: 'Check its pin on the map and save.',
      client: 'A business whose packages you carry.',
      zone: 'Groups packages into routes.',
      driver: 'Signs in to this app to deliver.',
      import: 'Excel, CSV or JSON, as your client sends it.',
    },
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
    name_in_use: '“{{name}}” already exists. Use another name.',
    last_admin: 'The company needs at least one active administrator.',
    last_failure_reason: 'Drivers need at least one active reason.',
    incorrect_password: 'This is not your current password.',
    too_many_attempts:
      'Too many failed attempts. Wait {{windowMinutes}} minutes, or ask your administrator for a new password.',
  },
};
