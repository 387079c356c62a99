export { expect } from '@playwright/test';

export { EXAMPLE_LOGINS } from '@dev/sign-in/test-logins';

export { ApiUser } from './api-user';
export { type OpenPhone, test } from './fixtures';
export { createOffice, createUniqueEmail, createUniqueOfficeCode, type TestOffice } from './office';
export type { Phone } from './phone';
export { addTicket, getBillOverrides, scanCode } from './scanning';
export { defineScenario, type ScenarioContext } from './scenario';
