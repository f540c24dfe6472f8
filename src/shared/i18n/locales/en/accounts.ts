export const accounts = {
  role: {
    admin: 'Administrator',
    manager: 'Manager',
    dispatcher: 'Dispatcher',
    driver: 'Driver',
    client: 'Client',
  },
  party: {
    client: 'Client',
    driver: 'Driver',
    chooseClient: 'Choose a client',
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
    forgotPassword: 'Forgot your password? Ask your administrator.',
    portalWithoutAddress:
      'This account is for the client portal, which opens in a browser. Ask your courier for its address, which ends in /portal.',
    switchLanguage: 'Cambiar a español',
    queuedProofs_one: '{{count, number}} proof is waiting on this phone',
    queuedProofs_other: '{{count, number}} proofs are waiting on this phone',
    queuedProofsMessage:
      'Each proof uploads when the driver who saved it signs in.',
  },
  password: {
    show: 'Show password',
    hide: 'Hide password',
    change: 'Change password',
    current: 'Current password',
    new: 'New password',
    repeat: 'Repeat the new password',
    mismatch: 'The two passwords are different.',
    changeEffect:
      'You stay signed in on this phone. Your other phones will ask for the new password.',
    changed: 'Password changed',
    reset: 'Reset password',
    resetEffect:
      '{{name}} will have to sign in again, with the password that you set here.',
  },
  setup: {
    title: 'Set up your company',
    done: 'Done',
    regionMessage: 'These come from your country. Tap one to change it.',
    confirmRegion: 'They are right',
    steps: {
      depot: 'Confirm the depot',
      region: 'Confirm units and currency',
      client: 'Add a client',
      zone: 'Add a zone',
      driver: 'Add a driver',
      import: 'Import your first file',
    },
    hints: {
      depot: 'Check its pin on the map and save.',
      region: 'They come from your country.',
      client: 'A business whose shipments you carry.',
      zone: 'Groups shipments into routes.',
      driver: 'Signs in to this app to deliver.',
      import: "Your client's Excel, CSV or JSON.",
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
    mapApp: 'Map app',
    mapApps: {
      system: "The phone's default",
      google: 'Google Maps',
      waze: 'Waze',
    },
    operation: 'Operation',
    version: 'Tramo {{version}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'You will need your password and a connection to sign in again.',
    proofsStay_one: 'It stays here and uploads when you sign in again.',
    proofsStay_other: 'They stay here and upload when you sign in again.',
  },
  errors: {
    invalid_credentials: 'The email or the password is incorrect.',
    account_disabled: 'Account disabled',
    portal_account:
      'This account is for the client portal. Sign in with a browser at {{portalUrl}}',
    app_account: 'This account signs in to the app, not to the client portal.',
    email_in_use: 'Another user already has this email.',
    name_in_use: '“{{name}}” already exists. Use another name.',
    client_inactive:
      '{{name}} is inactive and takes no new shipments. An administrator can activate it in Settings.',
    last_admin: 'The company needs at least one active administrator.',
    invalid_postal_code: 'A ZIP code has 5 digits, or 5 + 4.',
    invalid_zone_code:
      'No postal code matches “{{entry}}”. Enter a code, a range from low to high (06000-06090) or a start (060*).',
    last_failure_reason: 'Drivers need at least one active reason.',
    incorrect_password: 'This is not your current password.',
    too_many_attempts:
      'Too many failed attempts. Wait {{windowMinutes}} minutes, or ask your administrator for a new password.',
  },
};
