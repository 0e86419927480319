import type { ErpConnection } from '@dockbeam/core/model/account';

/** The connection to the stand-in's first company. Any other tenant or environment is unknown to it. */
export const STAND_IN_CONNECTION: ErpConnection = {
  tenantId: 'larkfield.example',
  environment: 'Sandbox',
  erpCompanyId: '5d1c8f0e-6b7a-4c39-9e42-0a8f3b7d2c11',
};

export const SECOND_COMPANY_CONNECTION: ErpConnection = {
  ...STAND_IN_CONNECTION,
  erpCompanyId: '9b04e6a2-31fd-47c8-8a65-d27c90e1f422',
};

export const STAND_IN_CREDENTIALS = {
  clientId: '0f6a2d94-8c1b-4e57-b3a0-7d5e9c41f833',
  clientSecret: 'stand-in-client-secret',
};
