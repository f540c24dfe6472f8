import {randomInt} from 'node:crypto';

function extractText(html) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#39;/g, "'")
    .replace(/\s+/g, ' ');
}

/** Each call comes from a new client address, so that tests do not share a rate limit. */
export async function fetchPage(url, {headers, ...options} = {}) {
  const response = await fetch(url, {
    redirect: 'manual',
    headers: {'X-Forwarded-For': `198.51.100.${randomInt(1, 255)}`, ...headers},
    ...options,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const html = bytes.toString();
  return {
    status: response.status,
    headers: response.headers,
    location: response.headers.get('Location'),
    bytes,
    html,
    text: extractText(html),
  };
}

/** Acts as an English browser on the portal. Paths are relative to /portal. */
export function createPortalBrowser(server, defaultHeaders = {}) {
  const headers = {'Accept-Language': 'en', ...defaultHeaders};

  function getPage(path = '') {
    return fetchPage(`${server.url}/portal${path}`, {headers});
  }

  function submitForm(path, fields = {}, originHeaders = {Origin: server.url}) {
    return fetchPage(`${server.url}/portal${path}`, {
      method: 'POST',
      headers: {...headers, ...originHeaders},
      body: fields instanceof FormData ? fields : new URLSearchParams(fields),
    });
  }

  return {
    getPage,
    submitForm,
    async signIn(credentials) {
      const page = await submitForm('/sign-in', credentials);
      headers.Cookie = page.headers.get('Set-Cookie')?.split(';')[0] ?? '';
      return page;
    },
    /** Adds to the response the `id` of the import, if it was created. */
    async uploadFile({name, bytes}, fields = {}) {
      const form = new FormData();
      form.append('file', new File([bytes], name));
      Object.entries(fields).forEach(entry => form.append(...entry));
      const page = await submitForm('/uploads', form);
      return {...page, id: page.location?.split('/').at(-1)};
    },
  };
}

export function createClientLogin(company, client = company.client) {
  return company.createActor('client', {clientId: client.id});
}

/** Returns a browser that a new login of `client` has signed in with, and that login as `actor`. */
export async function openPortal(company, client = company.client) {
  const actor = await createClientLogin(company, client);
  const browser = createPortalBrowser(actor.server);
  await browser.signIn(actor.credentials);
  return {...browser, actor};
}
