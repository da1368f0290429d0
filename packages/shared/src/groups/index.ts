export * from './contracts';
export * from './feed';
export * from './goals';
export * from './invites';
export * from './paceBands';
export * from './reports';
