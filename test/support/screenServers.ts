const urls = JSON.parse(process.env.TEST_SERVER_URLS);

function connectToServer(name) {
  async function sendControlRequest(resource, body) {
    const response = await fetch(`${urls.control}/${name}/${resource}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    return response.json();
  }

  return {
    name,
    url: urls[name],
    createCompany: (company, admin) =>
      sendControlRequest('companies', {company, admin}),
    createUser: (companyId, user) =>
      sendControlRequest('users', {companyId, user}),
  };
}

export const realServer = connectToServer('real');
export const fakeServer = connectToServer('in-memory');
export const BOTH_SERVERS = [realServer, fakeServer];

/** Starts a real server of its own on the upgraded release fixture. */
export async function requestUpgradedServer() {
  const response = await fetch(`${urls.control}/upgraded-servers`, {
    method: 'POST',
  });
  return response.json();
}
