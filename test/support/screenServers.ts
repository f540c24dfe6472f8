function connectToServer(name) {
  const urls = JSON.parse(process.env.TEST_SERVER_URLS);
  return {
    name,
    url: urls[name],
    createCompany: (company, admin) =>
      fetch(`${urls.control}/${name}/companies`, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({company, admin}),
      }),
  };
}

export const realServer = connectToServer('real');
export const fakeServer = connectToServer('in-memory');
export const BOTH_SERVERS = [realServer, fakeServer];
