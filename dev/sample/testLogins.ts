import type {Role} from '@tramo/domain';

export const TEST_PASSWORD = 'tramo-dev-password';

function createLogin(
  role: Role,
  name: string,
  mailbox: string,
): {role: Role; name: string; email: string} {
  return {role, name, email: `${mailbox}@repartoceiba.example`};
}

export const TEST_LOGINS = {
  admin: createLogin('admin', 'Gabriela Rivera', 'gabriela'),
  manager: createLogin('manager', 'Roberto Figueroa', 'roberto'),
  dispatcher: createLogin('dispatcher', 'Ivette Santos', 'ivette'),
  luis: createLogin('driver', 'Luis Ortega', 'luis'),
  marisol: createLogin('driver', 'Marisol Vega', 'marisol'),
  javier: createLogin('driver', 'Javier Colón', 'javier'),
  nilda: createLogin('driver', 'Nilda Rosario', 'nilda'),
  yadira: createLogin('driver', 'Yadira Cruz', 'yadira'),
  carlos: createLogin('driver', 'Carlos Negrón', 'carlos'),
  wilfredo: createLogin('driver', 'Wilfredo Acevedo', 'wilfredo'),
  angeles: createLogin(
    'driver',
    'María de los Ángeles Santiago Berríos',
    'angeles',
  ),
};

/** Of the sample client Casa Almendro. */
export const PORTAL_LOGIN = {
  name: 'Carla Almendro',
  email: 'carla@casaalmendro.example',
};

export type LoginName = keyof typeof TEST_LOGINS;
