import functions from '.';

it('loads without configuration and binds SMTP_URL to every function', () => {
  for (const { __endpoint } of Object.values(functions)) {
    expect(__endpoint.secretEnvironmentVariables).toEqual([{ key: 'SMTP_URL' }]);
  }
});
