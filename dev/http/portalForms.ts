import {PORTAL_PATH, type Credentials} from '@tramo/domain';

export async function submitPortalForm(
  serverUrl: string,
  path: string,
  body: FormData | URLSearchParams,
  cookie = '',
): Promise<Response> {
  const response = await fetch(serverUrl + PORTAL_PATH + path, {
    method: 'POST',
    redirect: 'manual',
    headers: {Origin: serverUrl, Cookie: cookie},
    body,
  });
  if (response.status !== 303) {
    throw new Error(
      `The portal refused a form: path=${path}, status=${response.status}`,
    );
  }
  return response;
}

/** Returns the value of the session's `Cookie` header. */
export async function signInToPortal(
  serverUrl: string,
  credentials: Credentials,
): Promise<string> {
  const {headers} = await submitPortalForm(
    serverUrl,
    '/sign-in',
    new URLSearchParams(credentials),
  );
  return headers.get('Set-Cookie')?.split(';')[0] ?? '';
}
