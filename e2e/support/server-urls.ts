function getSetupVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; the global set-up has not run.`);
  return value;
}

export const getApiUrl = (): string => getSetupVariable('E2E_API_URL');
export const getAppUrl = (): string => getSetupVariable('E2E_APP_URL');
